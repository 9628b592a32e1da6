import assert from "node:assert/strict";
import { priceLoad } from "@docktally/rules/detention";
import { minutesAgo, newCarrier, newLogin } from "../../support/carrier.js";

/** Sends both requests at once, and gives the index of the only one that won. The other must be told why. */
async function race(round, ...requests) {
	const order = round % 2 ? [1, 0] : [0, 1];
	const answers = await Promise.all(order.map(index => requests[index]()));
	const losers = answers.filter(answer => answer.status >= 300);
	assert.equal(losers.length, 1, JSON.stringify(answers.map(answer => answer.status)));
	assert.ok([404, 409].includes(losers[0].status) && losers[0].body.message);
	return order[answers.findIndex(answer => answer.status < 300)];
}

/** Edit against arrival, cancel against departure, and two dispatchers on one load or claim. */
export async function races(site, rounds) {
	const { dispatcher, driver, hire, loadInput, assign, step, visit, completeLoad } = await newCarrier(
		(await site.start()).url,
	);
	const [colleague, relief] = [await hire("dispatcher"), await hire("driver")];
	const customer = await dispatcher.post("/customers", {
		name: "Northline Logistics",
		email: newLogin().email,
	});
	const record = (stop, kind, at) => () =>
		driver.send("POST", `/stops/${stop.id}/events`, { kind, at, source: "gps" });
	const edit =
		(who, { id, revision }, fields) =>
		() =>
			who.send("PUT", `/loads/${id}`, loadInput({ revision, ...fields }));
	const both = (path, body) => [dispatcher, colleague].map(who => () => who.send("POST", path, body));
	const reread = load => dispatcher.get(`/loads/${load.id}`);

	for (let round = 0; round < rounds; round++) {
		const planned = await assign();
		const arrived = await race(
			round,
			edit(dispatcher, planned, { driverId: relief.user.id }),
			record(planned.stops[0], "arrive", minutesAgo(5)),
		);
		const { status, driverId } = await reread(planned);
		assert.deepEqual([status, driverId], arrived ? ["active", driver.user.id] : ["assigned", relief.user.id]);

		const running = await assign();
		await visit(running.stops[0], minutesAgo(600), minutesAgo(400));
		await step(running.stops[1], "arrive", minutesAgo(200));
		const departed = await race(
			round,
			both(`/loads/${running.id}/cancel`)[0],
			record(running.stops[1], "depart", minutesAgo(-600)),
		);
		const closed = await reread(running);
		assert.deepEqual(
			[closed.status, closed.detentionCentsTotal],
			[departed ? "completed" : "cancelled", priceLoad(closed).cents],
		);

		const shared = await assign();
		const editor = await race(
			round,
			edit(dispatcher, shared, { reference: "BY-0" }),
			edit(colleague, shared, { reference: "BY-1" }),
		);
		assert.equal((await reread(shared)).reference, `BY-${editor}`);

		const finished = await completeLoad({ customerId: customer.id });
		await race(round, ...both("/claims", { loadId: finished.id }));
		await race(round, ...both(`/claims/${(await reread(finished)).claim.id}/send`));
	}
	return `${rounds * 5} races; one winner each, and the other told`;
}
