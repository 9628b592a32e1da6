import { runtime } from "../../config/runtime.js";
import { tooLarge } from "../../errors.js";

/** Refuses if the company's stored files and this many more bytes are over its share of the disk. */
export async function checkAllowance(scope, moreBytes) {
	const megabytes = runtime.settings.PHOTO_MB_PER_COMPANY;
	const usage = await scope.wholeCompany.photoUsage.findOne();
	if ((usage?.bytes ?? 0) + moreBytes > megabytes * 1024 * 1024) {
		throw tooLarge(
			`Your company has used its ${megabytes} MB for photos. Ask whoever runs the server for more.`,
		);
	}
}
