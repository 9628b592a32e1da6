import { newCarrier, newLogin } from "./carrier.js";

/** A new carrier with a `customer`, and ways to draft and act on claims for $15.00. */
export async function newClaimant(url) {
	const carrier = await newCarrier(url);
	const { dispatcher } = carrier;
	const customer = await dispatcher.post("/customers", {
		name: "Northline Logistics",
		email: newLogin().email,
	});

	async function draft(fields) {
		const load = await carrier.completeLoad({ customerId: customer.id, ...fields });
		return dispatcher.post("/claims", { loadId: load.id });
	}

	return {
		...carrier,
		customer,
		draft,
		reread: claim => dispatcher.get(`/claims/${claim.id}`),
		pdf: claim => dispatcher.get(`/claims/${claim.id}/pdf`),
		act: (claim, action, body) => dispatcher.post(`/claims/${claim.id}/${action}`, body),
		attempt: (claim, action, body) => dispatcher.send("POST", `/claims/${claim.id}/${action}`, body),
	};
}
