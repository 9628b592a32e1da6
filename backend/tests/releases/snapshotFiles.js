import { hash } from "node:crypto";
import { join } from "node:path";

export const SNAPSHOTS_DIRECTORY = join(import.meta.dirname, "snapshots");

export const getSnapshotPaths = version => ({
	dumpFile: join(SNAPSHOTS_DIRECTORY, version, "database.dump"),
	photoDirectory: join(SNAPSHOTS_DIRECTORY, version, "photos"),
	manifestFile: join(SNAPSHOTS_DIRECTORY, version, "manifest.json"),
});

/** Returns the JSON body of GET `path`, or `{sha256}` for a binary body. */
export async function getComparableBody(client, path) {
	const body = await client.get(path);
	return Buffer.isBuffer(body) ? { sha256: hash("sha256", body) } : body;
}
