import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { toMs } from "@docktally/rules/units";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { useDocuments } from "../../hooks/useDocuments";

const findLastDepartedStop = loads =>
	loads
		.flatMap(load => load.stops.filter(stop => stop.departedAt && !load.cancelledAt))
		.sort((one, other) => toMs(one.departedAt) - toMs(other.departedAt))
		.at(-1);

/** The banner's `{message, stopId?}` for `load`, or null if it needs none. */
function getPrompt(load, lastStop) {
	const request = paperworkRequest(load);
	if (request) return { message: `${load.reference}: ${request.body}` };
	if (!load.stops.includes(lastStop) || hasRequiredDocument(lastStop, load.documents)) return null;
	return {
		message: `The ${requiredDocumentType(lastStop)} from ${lastStop.facility.name} is missing.`,
		stopId: lastStop.id,
	};
}

function PaperworkBanner({ load, lastStop }) {
	const navigation = useNavigation();
	const documents = useDocuments(load);
	const prompt = getPrompt({ ...load, documents }, lastStop);
	if (!prompt) return null;
	const openDocumentForm = () =>
		navigation.navigate("AddDocument", { loadId: load.id, stopId: prompt.stopId });
	return (
		<Banner
			icon="document-text-outline"
			message={prompt.message}
			action={{ label: "Add photo", onPress: openDocumentForm }}
		/>
	);
}

/** Prompts for the documents that a dispatcher requested, and for that of the last departed stop. */
export function PaperworkBanners({ loads }) {
	const lastStop = findLastDepartedStop(loads);
	return loads.map(load => <PaperworkBanner key={load.id} load={load} lastStop={lastStop} />);
}
