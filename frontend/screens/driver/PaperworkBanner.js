import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { useDocuments } from "../../hooks/useDocuments";

/** Shows a dispatcher's request for paperwork until the photos are taken. */
export function PaperworkBanner({ load }) {
	const navigation = useNavigation();
	const request = paperworkRequest({ ...load, documents: useDocuments(load) });
	if (!request) return null;
	return (
		<Banner
			icon="document-text-outline"
			message={`${load.reference}: ${request.body}`}
			action={{ label: "Add photo", onPress: () => navigation.navigate("AddDocument", { loadId: load.id }) }}
		/>
	);
}
