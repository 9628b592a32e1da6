const PLANT = {
	Facility: "Example Plant",
	Street: "100 Mill Rd",
	City: "Tulsa",
	State: "OK",
	ZIP: "74116",
	Latitude: "",
	Longitude: "",
};
const WAREHOUSE = {
	...PLANT,
	Facility: "Example Warehouse",
	Street: "200 Dock St",
	City: "Dayton",
	State: "OH",
	ZIP: "45404",
};

const stopRow = (type, facility, appointment) => ({
	Reference: "EXAMPLE-1",
	Driver: "Name or e-mail address",
	Customer: "Example Brokerage",
	"Stop type": type,
	...facility,
	Appointment: appointment,
	"Free time (hours)": "2",
	"Detention rate": "75.00",
});

/** The example rows of each template. */
export const TEMPLATES = {
	loads: [
		stopRow("Pickup", PLANT, "3/22/2027 8:00 AM"),
		stopRow("Delivery", WAREHOUSE, "3/23/2027 13:00-15:00"),
	],
	facilities: [{ ...PLANT, Latitude: "36.16752", Longitude: "-95.86893", "Radius (m)": "300" }],
};
