import { AddDocumentScreen } from "./AddDocumentScreen";

export const documentScreens = {
	AddDocument: {
		component: AddDocumentScreen,
		path: "loads/:loadId/add-document",
		title: "Add document",
		section: "Loads",
	},
};
