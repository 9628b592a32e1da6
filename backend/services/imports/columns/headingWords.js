// How exports spell each field, without case, spaces or punctuation. Where two columns could be the
// same field, the one that matches the earlier pattern gets it.

const NO = "(number|num|nbr|no|id)";
const LOAD = "(load|shipment|trip|route|order|pro|job|dispatch|tender|movement|booking|manifest)";
const PAYER = "(customer|cust|broker|brokerage|billto|client)";
const DRIVER = "(assigned|primary|main)?driver1?";
const FREE = "((detention|det)?free(time)?|detention(starts?)?after|alloweddwell)";
const PER_HOUR = "(usd)?(per|an)?(hour|hr|h)(usd)?";
const SITE =
	"(facility|location|loc|site|stop|store|warehouse|whse|dc|plant|branch|place|terminal|depot|yard)";
const PLANNED = "(scheduled?|sched|planned|plan|requested|target|expected)";
const APPOINTMENT = `${PLANNED}?(appointment|appt|apt)`;
const VISIT = `${PLANNED}?(appointment|appt|apt|arrival|arrive|stop|stoparrival)?(time)?(window|tw)?`;
const START = "(start|begin|from|early|earliest|after|ready|open)";
const END = "(end|to|until|late|latest|before|close)";
const ZONE = "(local|lt|utc|gmt|[ecmp][sd]?t)?";

const compile = spellings =>
	Object.entries(spellings).flatMap(([field, patterns]) =>
		patterns.map((pattern, rank) => ({ field, rank, pattern: new RegExp(`^(?:${pattern})$`) })),
	);

export const LOAD_HEADINGS = compile({
	reference: [
		`load(${NO}|ref(erence)?${NO}?)?|vrid`,
		`(our|primary)?ref(erence)?${NO}?`,
		`(shipment|trip|route|pro)(${NO}|name|ref(erence)?)?`,
		`${LOAD}(${NO}|name|ref(erence)?)?`,
		`(confirmation|conf|ratecon|bol)${NO}?|id`,
	],
	driverEmail: [`${DRIVER}s?(email(address)?|username|login)`],
	driverName: [`${DRIVER}s?((full|first)?name)?|driverassigned`, `assignedto|assignee|operator(name)?`],
	driverSurname: [`${DRIVER}s?(last|sur)name`],
	customer: [`${PAYER}(company)?(name)?`, "account(name)?"],
	customerReference: [`${PAYER}s?((load|order)${NO}?|ref(erence)?${NO}?)`, `${PAYER}?po${NO}?`],
	contactName: [`${PAYER}(contact|rep|agent)(name)?`],
	contactEmail: [`${PAYER}(contact|rep|agent)?s?email(address)?`],
	status: [`(?!tender)${LOAD}(execution)?status`, "status|tripstage", "tenderstatus"],
	freeHours: [`${FREE}(in)?(hours?|hrs?|h)|(hours|hrs)free`],
	freeMinutes: [`${FREE}(in)?(minutes|mins?)|(minutes|mins)free`],
	freeTime: [FREE],
	// "Rate" alone is the price of the haul, and "Detention" alone is what was charged.
	rate: [
		`(detention|det)(hourly)?rate(${PER_HOUR}|usd|dollars)?|(detention|det)(pay|fee)?(${PER_HOUR}|hourly)`,
		`rate${PER_HOUR}|hourlyrate`,
	],
	rateCents: ["rateperhourcents|detentionrate(in)?cents"],
	increment: ["(billing|detention)?increment(minutes|mins?)?"],
	startBasis: ["startbasis|clockstarts?(at)?"],
});

export const PLACE_HEADINGS = compile({
	name: [
		`${SITE}{1,2}name`,
		`name|facility|(company|business|restaurant|account|customer|primary)name|dba`,
		`${SITE}|company|business|title|label|customer`,
		`${SITE}code|brand`,
	],
	savedName: ["addressname|savedfacility(sname)?"],
	address: [
		`${SITE}?(full|complete|formatted)address`,
		`${SITE}?(physical|street)?(address|addr|add)(line)?1?|${SITE}?(address|addr)?street(line)?1?|line1`,
		"streetname",
	],
	houseNumber: [`(addr)?(house|street|building)${NO}|number`],
	unit: [`${SITE}?(street)?(address|addr|add|street)(line)?2|line2|suite`],
	city: [`${SITE}?(address|addr)?(city|town|citytown)(name)?|cityst(ate)?(zip)?`, "locality|municipality"],
	state: [
		`${SITE}?(address|addr)?(state|province|state(or)?prov(ince)?)(code|name|abbr|abbreviation)?`,
		"st|prov|region",
	],
	zip: [`${SITE}?(address|addr)?(zip|postal|post|zip(or)?postal)(code|cd|5)?`],
	country: [`${SITE}?(address|addr)?(country|ctry|cntry)(code|name)?`],
	lat: [`(${SITE}|geo|gps|address)?(latitude|lat)(deg|dd)?`, "(point)?y(coord(inate)?)?"],
	lon: [`(${SITE}|geo|gps|address)?(longitude|long?|lng)(deg|dd)?`, "(point)?x(coord(inate)?)?"],
	coordinates: ["(gps|geo)?(coordinates|coords)|lat(itude)?(longitude|long?|lng)|gps|geolocation"],
	radius: ["(geofence|fence)?radius(in)?(m|meters|metres)?"],
	date: [
		`${APPOINTMENT}${START}?(date|datetime|at)?${ZONE}`,
		`${VISIT}${START}?(date|dt|datetime|dateandtime)${START}?${ZONE}`,
		`${VISIT}at${ZONE}|day|due(date)?|(load|ship)date`,
	],
	time: [
		`${APPOINTMENT}${START}?time${START}?${ZONE}`,
		`${START}?${VISIT}${START}?(time)?${ZONE}`,
		"(load|ship)time",
	],
	endDate: [`${VISIT}(${END}(date|datetime|at)|date(time)?${END})${ZONE}`],
	endTime: [`(${VISIT}${END}|${END}${VISIT})(time)?${ZONE}`],
	zone: [`(${SITE}|${APPOINTMENT})?(timezone|tz)`],
	type: [
		"stoptype|pickupordelivery|pickupdelivery|pudel|pd",
		"type|action|activity|(task|order|event)(type)?",
	],
	seq: [`stop(${NO.replace("|id", "")}|order|seq(uence)?${NO}?)|seq(uence)?${NO}?`, "stop"],
});

export const SIDE_WORDS = {
	pickup:
		/\b(pick ?up|pick|p ?u|pkup|origin|orig|shipper|ship ?from|(?<=target |planned |scheduled |requested )ship(?! to)|sender|loading|load at|load(?= city| state| zip| address| location)|^(lane )?from|^o(?= city| st| zip))\b/g,
	delivery:
		/\b(delivery|deliver( to)?|del|dlv|dlvy|drop ?off|drop|destination|dest|consignee|cons|receiver|receiving|recipient|ship ?to|unloading|unload( at)?|^(lane )?to|^d ?o(?= )|^d(?= city| st| zip))\b/g,
};

/** Columns about someone or something else, whatever their values look like. */
export const OTHER_MATTERS =
	/bill|mailing|remit|contact|carrier|dispatcher|manager|owner|customer|broker|truck|vehicle|current|last|actual|depart|creat|updat|note|comment|county|web/;

/** Words anywhere in a heading that make its dates or times a plan, an appointment, or the end of a window. */
export const PLAN_WORDS = /sched|plan|request|target|promis|ready|due|must|by$/;
export const APPOINTMENT_WORDS = /appt|appointment|window/;
export const END_WORDS = /end(?!er|or|ar)|until|late|close/;

/** Headings of detention terms. Those of computed totals are excluded. */
export const DETENTION_TERM_WORDS = /detention(?!$|dollars|minutes|total|amount)|freetime/;

/** Dates and times of events, which are never an appointment. */
export const EVENT_WORDS =
	/actual|arrived|depart|check|creat|updat|modif|chang|confirm|made|book|invoice|paid/;
