import { getDocumentAsync } from "expo-document-picker";
import PhoneFormData from "react-native/Libraries/Network/FormData";
import { importRequests } from "../../screens/imports/importRequests";
import { api } from "../../services/api";
import { files } from "../../services/device/files";

const mockDisk = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: { cache: "file:///cache" },
	File: function (folder, name) {
		this.uri = `${folder}/${name}`;
		this.write = text => mockDisk.set(this.uri, text);
	},
}));

/** The parts that React Native hands to the phone's network layer for a preview of this file. */
async function partsSent(file) {
	global.FormData = PhoneFormData;
	const post = jest.spyOn(api, "post").mockResolvedValue({});
	await importRequests("loads", file).preview({ mapping: { Ticket: "reference" } });
	return post.mock.lastCall[1].getParts();
}

test("a chosen file is sent from disk, after the form's other fields", async () => {
	getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	expect(await files.pick()).toBeUndefined();

	getDocumentAsync.mockResolvedValueOnce({
		assets: [{ name: "Peña.xlsx", size: 9, uri: "file:///cache/1.xlsx" }],
	});
	expect(await partsSent(await files.pick())).toMatchObject([
		{ fieldName: "mapping", string: '{"Ticket":"reference"}' },
		{ fieldName: "dryRun", string: "true" },
		{
			fieldName: "file",
			uri: "file:///cache/1.xlsx",
			headers: { "content-type": "application/octet-stream" },
		},
	]);
});

test("pasted rows are written to a file, since a phone's form takes no blob", async () => {
	const parts = await partsSent(await files.fromText("Pasted rows", "Load\tDriver"));
	expect(mockDisk.get(parts.at(-1).uri)).toBe("Load\tDriver");
});
