import { MINUTE } from "@docktally/rules/units";
import { authHeaders, refusalOf } from "../api";
import { device } from "../device";

// Enough for a typical photo on one bar of signal.
const TIMEOUT_MS = 3 * MINUTE;

/** Sends a kept photo. Resolves to the stored document or rejects with an ApiError, as `api` does. */
export async function uploadPhoto({ id, stopId, type, takenAt }, token, onProgress) {
	const { status, answer } = await device.photos
		.upload(id, {
			url: `${device.apiUrl}/documents`,
			headers: authHeaders(token),
			fields: { id, stopId, type, takenAt },
			signal: AbortSignal.timeout(TIMEOUT_MS),
			onProgress,
		})
		.then(response => ({ status: response.status, answer: JSON.parse(response.body) }))
		.catch(() => ({}));
	if (answer?.id === id) return answer;
	throw await refusalOf(status, answer, token);
}
