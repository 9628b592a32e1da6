import { formatCount } from "@docktally/rules/format";

export const IMPORT_KINDS = {
	loads: {
		title: "Import loads",
		list: "Loads",
		count: number => formatCount(number, "load"),
		needs:
			"A row for each load, or a row for each stop. Each load needs a reference, a driver and its stops.",
		unchanged: "Every load in this file is already in Docktally. One that you cancelled stays cancelled.",
	},
	facilities: {
		title: "Import facilities",
		list: "Facilities",
		count: number => formatCount(number, "facility", "facilities"),
		needs: "A row for each facility, with its address, its coordinates or both.",
		unchanged: "Every facility in this file is already in Docktally.",
	},
};
