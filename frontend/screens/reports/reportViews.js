import { formatMinutes, formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";

const plain = count => count.toLocaleString("en-US");

const figure = (title, field, format = plain) => ({
	title,
	align: "right",
	render: row => (row[field] === null ? "None yet" : format(row[field])),
});

const OF_VISITS = {
	nameOf: row => row.name,
	columns: [
		figure("Stops", "visits"),
		figure("With detention", "detained"),
		figure("Average dwell", "dwellMinutes", formatMinutes),
		figure("Billable time", "minutes", formatMinutes),
		figure("Detention", "cents", formatMoney),
	],
	empty: "No finished stops in this period",
};

const detention = title => ({ title, format: formatMoney, series: [{ field: "cents", tone: "red" }] });

/** How each report is shown, by its name in the API. */
export const REPORT_VIEWS = {
	facilities: {
		...OF_VISITS,
		label: "Facility",
		charts: [
			detention("Most detention"),
			{
				title: "Their average dwell",
				format: formatMinutes,
				series: [{ field: "dwellMinutes", tone: "blue" }],
			},
		],
	},
	customers: {
		label: "Customer",
		nameOf: row => row.name ?? "No customer",
		columns: [
			figure("Claims sent", "claimCount"),
			figure("Billed", "billedCents", formatMoney),
			figure("Paid", "paidCents", formatMoney),
			figure("Days to pay", "daysToPay"),
		],
		charts: [
			{
				title: "Paid against billed",
				format: formatMoney,
				series: [
					{ field: "paidCents", tone: "green" },
					{ field: "billedCents", tone: "outline" },
				],
			},
			{ title: "Average days to pay", format: plain, series: [{ field: "daysToPay", tone: "blue" }] },
		],
		empty: "No claims were sent in this period",
	},
	drivers: { ...OF_VISITS, label: "Driver", charts: [detention("Most detention")] },
	weeks: { ...OF_VISITS, label: "Week", nameOf: row => `Week of ${formatLocal(row.id, "UTC", "date")}` },
};
