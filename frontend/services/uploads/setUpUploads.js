import { addDuty } from "../driver/duties";
import { recoverInterruptedPick } from "./photoQueue";
import { sendPhotos } from "./sendPhotos";

export function setUpUploads() {
	// The sending is not waited for, since steps and syncs wait for their duties.
	addDuty(() => recoverInterruptedPick().finally(() => void sendPhotos()));
}
