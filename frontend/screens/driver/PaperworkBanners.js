import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { toMs } from "@docktally/rules/units";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { useUploads } from "../../hooks/useUploads";
import { documentsOf } from "../../stores/uploadsStore";

const findLastDepartedStop = loads =>
	loads
		.flatMap(load => load.stops.filter(stop => stop.departedAt && !load.cancelledAt))
		.sort((one, other) => toMs(one.departedAt) - toMs(other.departedAt))
		.at(-1);

function getMessage(load, lastStop) {
	const request = paperworkRequest(load);
	if (request) return `${load.reference}: ${request.body}`;
	const isMissing = load.stops.includes(lastStop) && !hasRequiredDocument(lastStop, load.documents);
	return isMissing
		? `The ${requiredDocumentType(lastStop)} from ${lastStop.facility.name} is missing.`
		: null;
}

/** Asks for the paperwork that a dispatcher requested, and for that of the stop that the truck left last. */
export function PaperworkBanners({ loads }) {
	const navigation = useNavigation();
	const uploads = useUploads();
	const lastStop = findLastDepartedStop(loads);
	return loads.map(load => {
		const message = getMessage({ ...load, documents: documentsOf(load, uploads) }, lastStop);
		const action = {
			label: "Add photo",
			onPress: () => navigation.navigate("AddDocument", { loadId: load.id }),
		};
		return message && <Banner key={load.id} icon="document-text-outline" message={message} action={action} />;
	});
}
