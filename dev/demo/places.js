export const FACILITIES = [
	["Magnolia Cold Storage", "4100 Stateline Rd, Olive Branch, MS 38654", 34.9921, -89.78433, 170],
	["Redbud Grocers DC", "11500 E Apache St, Tulsa, OK 74116", 36.19055, -95.8524, 135],
	["Prairie Paper Mill", "900 N Mingo Rd, Tulsa, OK 74116", 36.1702, -95.8689, 70],
	["Delta Beverage Depot", "3600 Tuggle Rd, Memphis, TN 38118", 35.0213, -89.9186, 100],
	["Gem City Packaging", "2200 Stanley Ave, Dayton, OH 45404", 39.80412, -84.15077, 60],
	["Miami Valley Bottling", "700 Needmore Rd, Dayton, OH 45414", 39.8189, -84.1852, 85],
].map(([name, address, lat, lon, usualMinutes]) => ({ name, address, lat, lon, usualMinutes }));

const USUAL_TERMS = { freeMinutes: 120, incrementMinutes: 15, startBasis: "appointmentOrArrival" };

export const CUSTOMERS = [
	{
		name: "Northline Logistics",
		email: "claims@northline.example",
		noticesOn: true,
		claimWindowHours: 48,
		policy: { ...USUAL_TERMS, ratePerHourCents: 7500 },
	},
	{
		name: "Bluewater Brokerage",
		email: "billing@bluewater.example",
		noticesOn: true,
		claimWindowHours: 168,
		policy: { ...USUAL_TERMS, ratePerHourCents: 5000, maxCentsPerStop: 20000, lateGraceMinutes: 30 },
	},
	{
		name: "Heartland Foods",
		email: "freight@heartland.example",
		policy: { ...USUAL_TERMS, ratePerHourCents: 6000, incrementMinutes: 30, startBasis: "arrival" },
	},
];

export const CARRIER = {
	name: "Ridgeway Freight",
	address: "18 Depot St, Memphis, TN 38103",
	phone: "(901) 555-0142",
	mcNumber: "000142",
	payTo: "Ridgeway Freight\nPO Box 142, Memphis, TN 38101",
};
