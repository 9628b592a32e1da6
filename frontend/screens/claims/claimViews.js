/** The filters of the Claims list. `status` is the API's filter, and `empty` the empty state's text. */
export const CLAIM_VIEWS = [
	{
		value: "ready",
		label: "Ready",
		empty: {
			title: "Nothing to claim",
			message: "A load with detention shows here once it is completed or cancelled.",
		},
	},
	{
		value: "draft",
		label: "Drafts",
		status: "draft",
		empty: { title: "No drafts", message: "Open a load under Ready to draft its claim." },
	},
	{
		value: "unpaid",
		label: "Unpaid",
		status: "unpaid",
		empty: {
			title: "Nothing is owed",
			message: "A claim that you send stays here until it is paid or written off.",
		},
	},
	{
		value: "disputed",
		label: "Disputed",
		status: "disputed",
		empty: { title: "No disputes", message: "If a broker refuses a claim, open it and mark it disputed." },
	},
	{
		value: "paid",
		label: "Paid",
		status: "paid",
		empty: {
			title: "No paid claims yet",
			message: "When a broker pays, open the claim and record the payment.",
		},
	},
	{
		value: "all",
		label: "All",
		empty: { title: "No claims yet", message: "Open a load under Ready to make your first claim." },
	},
];
