import { DAY } from "@docktally/rules/units";

const UNCLAIMED_DAYS = 4;
const UNPAID_DAYS = 14;

/** Claims the older loads with detention, and has the oldest paid. The last few days' are left to claim. */
export async function addDemoClaims(dispatcher, loads) {
	for (const [index, load] of loads.filter(({ detentionCentsTotal }) => detentionCentsTotal).entries()) {
		const completedAt = Date.parse(load.completedAt);
		const days = (Date.now() - completedAt) / DAY;
		if (days < UNCLAIMED_DAYS) continue;

		const { id, cents } = await dispatcher.post("/claims", { loadId: load.id });
		const act = (action, body) => dispatcher.post(`/claims/${id}/${action}`, body);
		await act("send");
		if (days > UNPAID_DAYS) await act("payments", { cents });
		else if (index % 4 === 0)
			await act("status", { status: "disputed", note: "The shipper gives another out time." });
		else if (index % 4 === 1) await act("status", { status: "approved" });
	}
}
