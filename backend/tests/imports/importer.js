import { newCarrier, REDBUD } from "../support/carrier.js";
import { importForm } from "../support/spreadsheets.js";

/** A new carrier, with calls that send its dispatcher's files. */
export async function newImporter(url) {
	const carrier = await newCarrier(url);
	const send = path => (file, fields) =>
		carrier.dispatcher.post(`/imports/${path}`, importForm(file, fields));
	const list = async path => (await carrier.dispatcher.get(path)).items;
	return {
		...carrier,
		list,
		importLoads: send("loads"),
		importFacilities: send("facilities"),
		refusedLoads: send("loads/refused"),
	};
}

export const loadRow = cells => ({
	"Load #": "0071",
	Driver: "Driver 1",
	Customer: "",
	Shipper: "Elm Mill",
	"Pickup address": "45 Industry Ave, Springfield, MA 1104",
	"Pickup appt": "3/22/2027 08:00-10:00",
	Consignee: REDBUD.name,
	"Detention rate": "$75.00",
	...cells,
});

export const countsOf = ({ created, updated, unchanged, rejected }) => [
	created,
	updated,
	unchanged,
	rejected.map(({ row }) => row),
];
