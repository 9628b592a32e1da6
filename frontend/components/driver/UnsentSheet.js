import { dotted } from "@docktally/rules/format";
import { EVENT_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { useAction } from "../../hooks/useAction";
import { syncDriver } from "../../services/driver/sync";
import { Button } from "../Button";
import { UploadStatus } from "../documents/UploadStatus";
import { ItemRow } from "../ItemRow";
import { Sheet } from "../Sheet";
import { SectionLabel, Text } from "../Text";

/** Lists the outbox's `steps` and the upload queue's `photos`. */
export function UnsentSheet({ steps, photos, onClose }) {
	const send = useAction(syncDriver);
	return (
		<Sheet
			title="Not sent yet"
			footer={<Button kind="primary" label="Send now" busy={send.busy} onPress={send.run} />}
			onClose={onClose}
		>
			<Text tone="muted">These keep their original times, and go by themselves once there is a signal.</Text>
			{steps.length > 0 && <SectionLabel>Steps</SectionLabel>}
			{steps.map(({ event, place }) => (
				<ItemRow
					key={event.id}
					title={dotted(EVENT_LABELS[event.kind], place.name)}
					detail={dotted(place.reference, formatLocal(event.at, place.timeZone))}
				/>
			))}
			{photos.length > 0 && <SectionLabel>Photos</SectionLabel>}
			{photos.map(({ document: { id, type }, place, failure }) => (
				<UploadStatus key={id} id={id} title={dotted(type, place.name)} failure={failure} />
			))}
		</Sheet>
	);
}
