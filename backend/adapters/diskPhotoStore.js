import { mkdir, open, readFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import writeFileAtomic from "write-file-atomic";

async function syncFolder(path) {
	const folder = await open(path);
	await folder.sync().finally(() => folder.close());
}

/** Files under PHOTO_DIR, by key. Once `write` resolves, the file survives a power cut. */
export const diskPhotoStore = ({ PHOTO_DIR }) => ({
	async write(key, bytes) {
		const path = join(PHOTO_DIR, key);
		const created = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
		if (created) await syncFolder(dirname(created));
		await writeFileAtomic(path, bytes, { mode: 0o600 });
		await syncFolder(dirname(path));
	},
	read: key => readFile(join(PHOTO_DIR, key)),
	remove: key => rm(join(PHOTO_DIR, key), { force: true }),
});
