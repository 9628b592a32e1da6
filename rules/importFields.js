export const IMPORT_MAX = { bytes: 10 * 1024 * 1024, rows: 20_000, columns: 500, stops: 50_000 };

export const LOAD_FIELDS = {
	reference: "Load reference",
	driverEmail: "Driver e-mail",
	driverName: "Driver name",
	driverSurname: "Driver's last name",
	customer: "Customer",
	customerReference: "Customer's reference",
	contactName: "Broker contact",
	contactEmail: "Broker contact's e-mail",
	status: "Load status",
	freeTime: "Free time",
	freeHours: "Free hours",
	freeMinutes: "Free minutes",
	rate: "Detention rate",
	rateCents: "Detention rate in cents",
	increment: "Billing increment",
	startBasis: "Clock start",
};

const PLACE_FIELDS = {
	name: "Facility name",
	address: "Street or full address",
	houseNumber: "House number",
	unit: "Address line 2",
	city: "City",
	state: "State",
	zip: "ZIP",
	country: "Country",
	lat: "Latitude",
	lon: "Longitude",
	coordinates: "Both coordinates",
};

export const FACILITY_FIELDS = { ...PLACE_FIELDS, radius: "Radius in meters" };

export const STOP_FIELDS = {
	...PLACE_FIELDS,
	savedName: "Saved facility's name",
	date: "Appointment or its date",
	time: "Appointment time",
	endDate: "Window's end or its date",
	endTime: "Window's end time",
	zone: "Time zone",
	type: "Pickup or delivery",
	seq: "Stop order",
};

const FIELD_KEY = /^(?:((pickup|delivery|stop)([1-9]\d?)?)\.)?(\w+)$/;

/** A row that holds several stops has a slot for each: "delivery2.city" is the second delivery's city. */
export function splitField(key) {
	const [, slot = "", side, number = 1, field] = FIELD_KEY.exec(key) ?? [];
	return { slot, side, number: Number(number), field };
}

export const joinField = (slot, field) => (slot ? `${slot}.${field}` : field);

export function isImportField(kind, key) {
	if (kind === "facilities") return Object.hasOwn(FACILITY_FIELDS, key);
	return Object.hasOwn(LOAD_FIELDS, key) || Object.hasOwn(STOP_FIELDS, splitField(key).field);
}

/** "Delivery 2" */
export const slotLabel = slot => slot[0].toUpperCase() + slot.slice(1).replace(/\d+/, " $&");

/** "Delivery 2: City" */
export function fieldLabel(key) {
	const { slot, field } = splitField(key);
	const label = LOAD_FIELDS[field] ?? STOP_FIELDS[field] ?? FACILITY_FIELDS[field];
	return slot ? `${slotLabel(slot)}: ${label}` : label;
}
