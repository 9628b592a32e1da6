import { documentRefusal } from "@docktally/rules/documentLimit";
import { dotted } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { useState } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Chips, optionsOf } from "../../components/Chips";
import { Field } from "../../components/forms/Field";
import { ItemRow } from "../../components/ItemRow";
import { LoadedScreen } from "../../components/LoadedScreen";
import { Screen } from "../../components/Screen";
import { useDocuments } from "../../hooks/useDocuments";
import { useDriverLoad } from "../../hooks/useDriverLoad";
import { useAddPhoto } from "./useAddPhoto";

const TYPES = optionsOf({ BOL: "Bill of lading (BOL)", POD: "Proof of delivery (POD)" });

/** The latest stop reached that still lacks its paperwork, else the latest reached, else the first. */
function likeliestStop({ stops }, documents) {
	const reached = stops.filter(stop => stop.arrivedAt).reverse();
	return reached.find(stop => !hasRequiredDocument(stop, documents)) ?? reached[0] ?? stops[0];
}

function PhotoButtons(choice) {
	const { add, busySource, problem } = useAddPhoto(choice);
	const from = source => ({
		busy: busySource === source,
		disabled: Boolean(busySource),
		onPress: () => add(source),
	});
	return (
		<>
			{problem && <Banner tone="red" {...problem} />}
			<Button big kind="primary" icon="camera" label="Take photo" {...from("camera")} />
			<Button icon="images-outline" label="Choose from library" {...from("library")} />
		</>
	);
}

function DocumentForm({ load, suggestedStopId }) {
	const documents = useDocuments(load);
	const [stopId, setStopId] = useState(suggestedStopId ?? likeliestStop(load, documents).id);
	const [chosenType, setChosenType] = useState(null);
	const stop = load.stops.find(({ id }) => id === stopId) ?? load.stops[0];
	const type = chosenType ?? requiredDocumentType(stop);
	const stops = load.stops.map(({ id, seq, facility }) => ({ value: id, label: `${seq}. ${facility.name}` }));
	const refusal = documentRefusal(documents);
	return (
		<Screen
			back
			narrow
			title="Add document"
			subtitle={dotted(load.reference, laneLabel(load))}
			footer={refusal ? <Banner message={refusal} /> : <PhotoButtons load={load} stop={stop} type={type} />}
		>
			<Card>
				<Field label="Stop">
					<Chips label="Stop" options={stops} value={stop.id} onChange={setStopId} />
				</Field>
				<Field label="Document">
					<Chips label="Document" options={TYPES} value={type} onChange={setChosenType} />
				</Field>
			</Card>
			<Card>
				<ItemRow
					icon="scan-outline"
					tone="blue"
					title="Get the whole page in"
					detail="Brokers look for the signature and the in and out times."
				/>
			</Card>
		</Screen>
	);
}

export function AddDocumentScreen({ route: { params } }) {
	return (
		<LoadedScreen narrow title="Add document" query={useDriverLoad(params.loadId)}>
			{load => <DocumentForm load={load} suggestedStopId={params.stopId} />}
		</LoadedScreen>
	);
}
