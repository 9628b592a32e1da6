import assert from "node:assert/strict";
import { test } from "node:test";
import { readImport } from "../../services/imports/reading/readImport.js";

// Each line is a column: its heading, a value, and the field that it must be read as, if any.
const LOAD_LAYOUTS = {
	"a route upload": `
		Route Name | R-1 | reference
		Assigned Driver Username | mortiz | driverEmail
		Assigned Vehicle Name | Truck 12
		Stop Name | Elm Mill | name
		Stop Arrival Time | 3/12/2027 8:00 | date
		Stop Departure Time | 3/12/2027 9:00
		Stop Notes | 2 pallets of paper
		Address Name | Elm Mill | savedName
		Full Address | 1 Elm St, Tulsa, OK 74116 | address`,
	"a dispatch sheet, where Rate is the haul's price": `
		LOAD | 88121 | reference
		DATE | 3/1/2027
		BROKER | Northline | customer
		DRIVER | Maria Ortiz | driverName
		TRUCK # | 12
		PU # | 55123
		PU DATE | 3/12/2027 | pickup.date
		PU TIME | 0800-1000 | pickup.time
		FROM | Tulsa, OK | pickup.city
		DEL DATE | 3/13/2027 | delivery.date
		DEL APPT | 1400 | delivery.time
		TO | Dayton, OH | delivery.city
		RATE | $1,850.00
		DETENTION | $150.00`,
	"plain headings after each stop's name": `
		Order ID | 771
		Load Number | 9 | reference
		Shipper | Elm Mill | pickup.name
		City | Tulsa | pickup.city
		ST | OK | pickup.state
		Date | 3/12/2027 | pickup.date
		Receiver | Oak Depot | delivery.name
		City | Dayton | delivery.city
		ST | OH | delivery.state
		Date | 3/13/2027 | delivery.date`,
	"a database's export": `
		shipmentId | S1 | reference
		bill_to_name | Northline | customer
		bill_to_address | 9 Bank St, Dallas, TX 75201
		dispatcher_email | office@example.com
		origin | Tulsa | pickup.city
		origin_state | OK | pickup.state
		pickupApptStart - LT | 2027-03-12 08:00:00 | pickup.date
		pickupApptEnd - LT | 2027-03-12 10:00:00 | pickup.endDate
		actual_pickup_date | 2027-03-12 08:14:00
		SHIPTONAME | Oak Depot | delivery.name
		DESTZIP | 45404 | delivery.zip
		Delivery Date* | 2027-03-13 | delivery.date
		Detention ($/hr) | 75 | rate
		Free Time | 2 | freeTime`,
	"a day's runs, under one date": `
		PO | 7 | reference
		Driver First Name | Maria | driverName
		Driver Last Name | Ortiz | driverSurname
		Email | buyer@example.com
		Load At | Tulsa, OK | pickup.city
		Unload At | Joplin, MO | delivery.city
		Equipment | 53 Dry Van
		Date | 3/12/2027 | pickup.date
		Load Time | 8:00 | pickup.time
		Unload Time | 2:00 PM | delivery.time`,
	"numbered stops": `
		Trip ID | T-1
		Load ID | L-1 | reference
		Load Execution Status | Not Started | status
		Shipper Account | Outbound
		Stop 1 | DEN7 | stop1.name
		Stop 1 UTC Offset | -7
		Stop 1 Planned Arrival Date | 01/10/2027 | stop1.date
		Stop 1 Planned Arrival Time | 07:30 | stop1.time
		Stop 1 Actual Arrival Time | 07:41
		Stop 2 | MKC6 | stop2.name
		Stop 2  Planned Departure Date | 01/11/2027`,
	"a second delivery": `
		Ref # | 1 | reference
		Pickup Location | 1 Elm St, Tulsa, OK | pickup.address
		Drop 1 Address | 2 Oak St, Dayton, OH | delivery.address
		Drop 1 Address 2 | Dock 4 | delivery.unit
		Drop #2 Address | 3 Ash St, Akron, OH | delivery2.address
		Drop Date 2 | 3/13/2027 | delivery2.date
		3rd Drop | Fir Depot | delivery3.name`,
	"a table of stops": `
		order_id | 1 | reference
		stop_type | PU | type
		stop | 1 | seq
		location_name | Elm Mill | name
		address | 1 Elm St | address
		city_name | Tulsa | city
		zip_code | 74116 | zip
		sched_arrive_early | 3/12/2027 0800 | date
		sched_arrive_late | 3/12/2027 1000 | endDate
		Arrived | 3/12/2027 0807
		Detention dollars | 15.00`,
	"a shipper's export, with long headings for its appointments": `
		Primary Reference | 1 | reference
		Pick Location City | Tulsa | pickup.city
		Pick Location Ctry | US | pickup.country
		Drop Location City | Dayton | delivery.city
		Company Name | Northline
		Leg Pick Plan Start Date | 3/11/2027
		Load Pick Appt Start Date | 3/12/2027 8:00 | pickup.date
		Load Pick Appt End Date | 3/12/2027 9:00 | pickup.endDate
		Drop Appt Confirmed Date | 3/1/2027 16:12
		Deliver By | 3/13/2027 0600 | delivery.date`,
	"towns with no comma": `
		Load | 1 | reference
		Pickup | Tulsa OK | pickup.city
		Target Ship (Early) | 3/12/2027 8:00 | pickup.date
		lane_to | Dayton OH | delivery.city
		detention_after_hours | 2 | freeHours`,
	"rows pasted with no headings": `
		 | RF-1 | reference
		 | maria@example.com | driverEmail
		 | Elm Mill | stop1.name
		 | 1 Elm St, Tulsa, OK 74116 | stop1.address
		 | 3/12/2027 8:00 | stop1.date
		 | Oak Depot | stop2.name
		 | 2 Oak St, Dayton, OH 45404 | stop2.address
		 | 3/13/2027 8:00 | stop2.date`,
};

const FACILITY_LAYOUTS = {
	"cryptic headings": `
		sitenum | 1
		st | 5
		county | 7
		PHYSADDR | 12 MAIN ST | address
		PHYSCITY | Rogers | city
		PHYSSTATE | AR | state
		PHYSZIP | 72756 | zip
		LAT | 36.3 | lat
		LON | -94.1 | lon
		YEAR | 1962`,
	"a chain's store list": `
		Brand | Beanery
		Store Number | 47370-257954
		Store Name | Elm and 5th | name
		Mailing Address | 9 Bank St
		Street Address | 1 Elm St | address
		State/Province | OK | state
		Country | US | country
		Postcode | 741161234 | zip
		Longitude | -95.85 | lon
		Latitude | 36.19 | lat`,
	"one column": "Address | 1 Elm St, Tulsa, OK 74116 | address",
	"open data": `
		X | -10670000.1234
		Y | 4326000.1234
		NAME | Elm Mill | name
		REGION | 6
		Store Location | POINT (-95.8524 36.19055) | coordinates`,
	"headings in another language": `
		Nombre | Elm Mill | name
		Calle | 1 Elm St | address
		Ciudad | Tulsa | city
		Estado | Oklahoma | state
		CP | 74116 | zip
		Longitud | -95.85240 | lon
		Latitud | 36.19055 | lat`,
};

for (const [kind, layouts] of Object.entries({ loads: LOAD_LAYOUTS, facilities: FACILITY_LAYOUTS })) {
	for (const [name, layout] of Object.entries(layouts)) {
		test(`the columns of ${kind} are recognized in ${name}`, async () => {
			const columns = layout
				.trim()
				.split("\n")
				.map(line => line.split("|").map(part => part.trim()));
			const text = [0, 1].map(row => columns.map(column => column[row]).join("\t")).join("\n");
			const file = await readImport({ kind, bytes: Buffer.from(text) });
			assert.deepEqual(
				file.columns.map(({ field }, index) => `${columns[index][0]}: ${field}`),
				columns.map(([heading, , field = null]) => `${heading}: ${field}`),
			);
			assert.deepEqual(
				file.records.map(record => record.fault),
				[undefined],
			);
		});
	}
}

test("an unused column of times is flagged when its stop has no appointment column", async () => {
	const text = "Load,Shipper,Pickup slot,Consignee,Created\n1,Elm,3/12/2027 8:00,Oak,3/1/2027 9:00";
	const { columns } = await readImport({ kind: "loads", bytes: Buffer.from(text) });
	const flagged = columns.filter(column => column.overlooked);
	assert.deepEqual(
		flagged.map(({ heading, overlooked }) => [heading, overlooked]),
		[["Pickup slot", "appointments"]],
	);
});

test("a first row with numbers and no known heading is data", async () => {
	const { records } = await readImport({ kind: "loads", bytes: Buffer.from("1,Elm,780.0\n2,Oak,380.0") });
	assert.deepEqual(
		records.map(record => record.rows),
		[[1], [2]],
	);
});
