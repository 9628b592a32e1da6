import { minutesAgo, REDBUD } from "./carrier.js";
import { newClaimant } from "./claims.js";
import { addPhoto } from "./photos.js";

/** A company with one of every record. `ids` names them as routes and screens do. */
export async function furnishedCarrier(url) {
	const carrier = await newClaimant(url);
	const { dispatcher, driver, customer, assign, step, draft } = carrier;
	const claim = await draft();
	const planned = await assign();
	const load = await assign({ customerId: customer.id });
	const cancelled = await dispatcher.post(`/loads/${(await assign()).id}/cancel`);
	const [stop] = load.stops;
	await step(stop, "arrive", minutesAgo(150), { distanceM: 80, accuracyM: 8 });
	await dispatcher.post(`/stops/${stop.id}/calls`, { recipient: "The night desk" });
	await dispatcher.post("/facilities", { ...REDBUD, name: "Redbud Annex", approximate: true });

	const ids = {
		loadId: load.id,
		plannedLoadId: planned.id,
		cancelledLoadId: cancelled.id,
		stopId: stop.id,
		claimId: claim.id,
		customerId: customer.id,
		facilityId: stop.facilityId,
		userId: driver.user.id,
		documentId: (await addPhoto(driver, stop)).id,
		noticeId: (await dispatcher.get(`/loads/${load.id}`)).notices[0].id,
		inviteId: (await dispatcher.post("/invites", { role: "driver" })).id,
		keyId: (await dispatcher.post("/keys", { name: "Our TMS" })).id,
	};
	return { ...carrier, ids };
}
