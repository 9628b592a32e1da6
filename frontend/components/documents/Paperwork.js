import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useDocuments } from "../../hooks/useDocuments";
import { api } from "../../services/api";
import { syncDriver } from "../../services/driver/sync";
import { dropPhoto } from "../../services/uploads/photoQueue";
import { useUser } from "../../stores/sessionStore";
import { Button } from "../Button";
import { Card } from "../Card";
import { ItemRow } from "../ItemRow";
import { Row } from "../Layout";
import { Pill } from "../Pill";
import { PhotoViewer } from "./PhotoViewer";
import { Thumbnail } from "./Thumbnail";
import { UploadStatus } from "./UploadStatus";

/** In stop order, each with its facility and a title such as "BOL, stop 1" or "POD, stop 2, page 3". */
const described = (stops, documents) =>
	stops.flatMap(({ id, seq, facility }) => {
		const atStop = documents.filter(({ stopId }) => stopId === id);
		return atStop.map(document => {
			const pages = atStop.filter(({ type }) => type === document.type);
			const page = pages.length > 1 ? `, page ${pages.indexOf(document) + 1}` : "";
			return { ...document, facility, title: `${document.type}, stop ${seq}${page}` };
		});
	});

async function withdrawDocument({ id, uploadState }) {
	if (uploadState === "done") await api.delete(`/documents/${id}`);
	await dropPhoto(id);
	syncDriver();
}

/**
 * A load's photos, and which are missing. A driver also adds them here, and sees those that are unsent.
 * Nothing can be withdrawn from a `frozen` copy of a load.
 */
export function Paperwork({ load, frozen }) {
	const navigation = useNavigation();
	const isDriver = useUser()?.role === "driver";
	const documents = described(load.stops, useDocuments(load));
	const [viewedId, setViewedId] = useState(null);
	const withdraw = useAction(withdrawDocument, { success: "Photo withdrawn" });
	const unsent = documents.filter(({ uploadState }) => uploadState !== "done");
	const lacking = load.stops.filter(stop => stop.departedAt && !hasRequiredDocument(stop, documents));
	const viewed = documents.find(({ id }) => id === viewedId);

	function withdrawViewed() {
		setViewedId(null);
		withdraw.run(viewed);
	}

	return (
		<Card title="Paperwork">
			{documents.length ? (
				<Row wrap align="flex-start">
					{documents.map(document => (
						<Thumbnail key={document.id} document={document} onPress={() => setViewedId(document.id)} />
					))}
				</Row>
			) : (
				<ItemRow
					icon="document-text-outline"
					title="No photos yet"
					detail={`${isDriver ? "Add" : "The driver adds"} the BOL at each pickup and the POD at each delivery.`}
				/>
			)}
			{unsent.map(({ id, title, failure }) => (
				<UploadStatus key={id} id={id} title={title} failure={failure} />
			))}
			{lacking.length > 0 && (
				<Row wrap gap={6}>
					{lacking.map(stop => (
						<Pill
							key={stop.id}
							tone="amber"
							label={`${requiredDocumentType(stop)} missing at stop ${stop.seq}`}
						/>
					))}
				</Row>
			)}
			{isDriver && (
				<Button
					icon="camera-outline"
					label="Add document"
					onPress={() => navigation.navigate("AddDocument", { loadId: load.id })}
				/>
			)}
			{viewed && (
				<PhotoViewer
					document={viewed}
					onWithdraw={!frozen && withdrawViewed}
					onClose={() => setViewedId(null)}
				/>
			)}
		</Card>
	);
}
