import { ROLE_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { Share } from "react-native";
import { Button } from "../../components/Button";
import { Row, Stack } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { usePages } from "../../hooks/useApi";
import { useCopy } from "../../hooks/useCopy";
import { api } from "../../services/api";
import { device } from "../../services/device";
import { RevokeButton } from "./RevokeButton";

const EMPTY = {
	icon: "person-add-outline",
	title: "No open invites",
	message: "Create a code and send it to the person. They enter it when they sign up.",
};

// A browser can't track in the background, so a driver is sent to the phone app.
const invitation = ({ role, code }) =>
	role === "driver"
		? `Join us on Docktally. Open the app, tap Create an account, and join with the code ${code}`
		: `Join us on Docktally as a dispatcher: ${device.apiUrl}/app/sign-up?code=${code}`;

function Invite({ invite }) {
	const { id, code, role, expiresAt } = invite;
	const copy = useCopy();

	// Many desktop browsers have no share sheet. An AbortError is a sheet that the user closed.
	const share = message =>
		Share.share({ message }).catch(
			error => error.name !== "AbortError" && copy(message, "Invitation copied"),
		);

	return (
		<>
			<Row>
				<Stack grow gap={2}>
					<Text variant="figure" selectable>
						{code}
					</Text>
					<Text variant="small" tone="muted">
						Expires {formatLocal(expiresAt, undefined, "day")}
					</Text>
				</Stack>
				<Pill tone="blue" label={ROLE_LABELS[role]} />
			</Row>
			<Row wrap gap={8}>
				<Button grow icon="share-outline" label="Share" onPress={() => share(invitation(invite))} />
				<Button grow icon="copy-outline" label="Copy" onPress={() => copy(code, "Code copied")} />
				<RevokeButton
					path={`/invites/${id}`}
					name={code}
					consequence="Nobody will be able to join with it."
					success="Invite revoked"
				/>
			</Row>
		</>
	);
}

function InviteButton({ role, ...button }) {
	const { run, busy } = useAction(() => api.post("/invites", { role }), { success: "Invite code created" });
	return <Button grow icon="add" label={`Invite a ${role}`} busy={busy} onPress={run} {...button} />;
}

export const InvitesScreen = () => (
	<Screen
		back
		fixed
		narrow
		title="Invite codes"
		subtitle="Each lets one person join"
		footer={
			<Row wrap>
				<InviteButton role="driver" kind="primary" />
				<InviteButton role="dispatcher" />
			</Row>
		}
	>
		<RecordList
			query={usePages("/invites")}
			renderCard={invite => <Invite invite={invite} />}
			empty={EMPTY}
		/>
	</Screen>
);
