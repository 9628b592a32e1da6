import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { MAX } from "@docktally/rules/limits";
import sharp from "sharp";
import { minutesAgo, newCarrier } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { addPhoto, paperSheet, photoForm } from "../support/photos.js";
import { testServer } from "../support/testServer.js";

const server = await testServer({ LOG_LEVEL: "silent" });
const [carrier, stranger] = await Promise.all([newCarrier(server.url), newCarrier(server.url)]);
const { dispatcher, driver } = carrier;
const JPEG = await paperSheet().jpeg().toBuffer();

const newStop = async (company = carrier) => (await company.assign()).stops[0];
const documentsAt = async stop => (await dispatcher.get(`/loads/${stop.loadId}`)).documents;
const statusesOf = answers => answers.map(answer => answer.status).sort();
const fileCount = () => server.photoStore.files.size;

const upload = async (stop, { as = driver, ...fields } = {}) =>
	as.send("POST", "/documents", await photoForm(stop, { photo: JPEG, takenAt: minutesAgo(5), ...fields }));

/** A small JPEG whose frame header claims this size. */
function claiming(jpeg, marker, side) {
	const bytes = Buffer.from(jpeg);
	const frame = bytes.indexOf(Buffer.from([0xff, marker]));
	for (const offset of [5, 7]) bytes.writeUInt16BE(side, frame + offset);
	return bytes;
}

test("a photo is listed on its load, a completed one too, and served only to those who may see it", async t => {
	const load = await carrier.completeLoad();
	const { changed } = await listen(t, dispatcher);
	const { status, body: document } = await upload(load.stops[0]);
	const after = await dispatcher.get(`/loads/${load.id}`);
	assert.deepEqual([status, document.takenAt, after.documents], [201, minutesAgo(5), [document]]);
	assert.ok(after.updatedAt > load.updatedAt);
	await waitUntil(() => changed.includes(load.id));

	const path = `/documents/${document.id}`;
	const photo = await dispatcher.send("GET", `${path}/photo`);
	assert.deepEqual([photo.headers.get("content-type"), photo.body], ["image/jpeg", JPEG]);
	assert.equal((await sharp(await driver.get(`${path}/thumbnail`)).metadata()).height, 400);

	for (const outsider of [await carrier.hire("driver"), stranger.driver]) {
		const answers = await Promise.all([
			outsider.send("GET", `${path}/photo`),
			outsider.send("GET", `${path}/thumbnail`),
			outsider.send("DELETE", path),
			upload(load.stops[0], { as: outsider, id: document.id }),
		]);
		assert.deepEqual(statusesOf(answers), [404, 404, 404, 404]);
	}
	assert.equal((await upload(await newStop(stranger), { as: stranger.driver, id: document.id })).status, 409);
	assert.deepEqual(await driver.get(`${path}/photo`), JPEG);
});

test("a camera's own file is stored upright, within 2000 px and without its position", async () => {
	const stop = await newStop();
	const position = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "34/1 59/1 31/1" } };
	const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>34,59.5N</GPSLatitude></x:xmpmeta>';
	for (const [image, size] of [
		[paperSheet(2400, 1800).withMetadata({ orientation: 6 }).withExifMerge(position), [1500, 2000]],
		[paperSheet().withExif(position), [600, 800]],
		[paperSheet().withXmp(xmp), [600, 800]],
	]) {
		const { id } = await addPhoto(driver, stop, "BOL", { photo: await image.jpeg().toBuffer() });
		const { width, height } = await sharp(await driver.get(`/documents/${id}/photo`)).metadata();
		assert.deepEqual([width, height], size);
	}
	for (const bytes of server.photoStore.files.values())
		assert.doesNotMatch(bytes.toString("latin1"), /Exif|GPSLat/);
});

test("a 12-megapixel progressive JPEG is resized to 2000 px", async () => {
	const photo = await paperSheet(3000, 4000).jpeg({ progressive: true }).toBuffer();
	const { id } = await addPhoto(driver, await newStop(), "BOL", { photo });
	assert.equal((await sharp(await driver.get(`/documents/${id}/photo`)).metadata()).height, 2000);
});

test("a progressive JPEG over 16 megapixels returns 413", async () => {
	const photo = await paperSheet(4000, 4001).jpeg({ progressive: true }).toBuffer();
	const response = await upload(await newStop(), { photo });
	assert.deepEqual([response.status, response.body.message], [413, "The photo is over 16 megapixels."]);
});

test("anything but a whole JPEG within the limits is refused with its reason, and leaves nothing", async () => {
	const stop = await newStop();
	const before = fileCount();
	const progressive = await paperSheet(1800, 2400).jpeg({ progressive: true }).toBuffer();
	for (const [fields, status, reason] of [
		[{ photo: await paperSheet().png().toBuffer() }, 400, /whole JPEG/],
		[{ photo: JPEG.subarray(0, JPEG.length / 2) }, 400, /whole JPEG/],
		[{ photo: Buffer.from([0xff, 0xd8, 0xff, 1, 2, 3]) }, 400, /whole JPEG/],
		[{ photo: Buffer.alloc(0) }, 400, /whole JPEG/],
		[{ photo: Buffer.concat([JPEG], MAX.photoBytes + 1) }, 413, /over 8 MB/],
		[{ photo: claiming(JPEG, 0xc0, 60_000) }, 413, /over 50 megapixels/],
		[{ photo: progressive.subarray(0, progressive.length / 2) }, 400, /whole JPEG/],
		[{ type: "Invoice" }, 400, /BOL, POD/],
		[{ takenAt: "yesterday" }, 400, /Enter a time/],
		[{ id: "../../etc" }, 400, /UUID/],
	]) {
		const answer = await upload(stop, fields);
		assert.equal(answer.status, status, reason);
		assert.match(JSON.stringify(answer.body), reason);
	}
	assert.deepEqual([await documentsAt(stop), fileCount()], [[], before]);
});

test("racing uploads of one id leave one document with one photo", async () => {
	const stop = await newStop();
	const [id, before] = [randomUUID(), fileCount()];
	const answers = await Promise.all(Array.from({ length: 6 }, () => upload(stop, { id })));
	const [document, ...others] = await documentsAt(stop);
	for (const { status, body } of answers) assert.deepEqual([status, body], [201, document]);
	assert.deepEqual([others, fileCount() - before], [[], 2]);
	assert.deepEqual(await driver.get(`/documents/${id}/photo`), JPEG);
});

test("a load takes 20 documents however they race, and a withdrawn one makes room and never returns", async () => {
	const stop = await newStop();
	const before = fileCount();
	const answers = await Promise.all(Array.from({ length: 22 }, () => upload(stop)));
	assert.deepEqual(statusesOf(answers), [...Array(20).fill(201), 409, 409]);

	const [first, second] = await documentsAt(stop);
	await driver.delete(`/documents/${first.id}`);
	await driver.delete(`/documents/${first.id}`);
	await dispatcher.delete(`/documents/${second.id}`);
	assert.equal((await upload(stop, { id: first.id })).status, 201);
	assert.equal((await driver.send("GET", `/documents/${first.id}/photo`)).status, 404);
	await addPhoto(driver, stop);
	assert.equal((await documentsAt(stop)).length, 19);
	await waitUntil(() => fileCount() - before === 19 * 2);
});

test("a full disk gives a 503, holds up no step, and takes the same photo once there is room", async () => {
	const [stop, id] = [await newStop(), randomUUID()];
	server.photoStore.full = true;
	const refused = await upload(stop, { id });
	const load = await carrier.step(stop, "arrive", minutesAgo(9));
	server.photoStore.full = false;
	assert.deepEqual([refused.status, load.status, load.documents], [503, "active", []]);
	assert.match(refused.body.message, /disk may be full/);
	assert.equal((await upload(stop, { id })).status, 201);
	assert.deepEqual(await driver.get(`/documents/${id}/photo`), JPEG);
});

function overrideTmpdir(t, directory) {
	const original = tmpdir();
	process.env.TMPDIR = directory;
	t.after(() => (process.env.TMPDIR = original));
}

test("an upload in progress has no entry in the temporary directory for a crash to leave", async t => {
	const directory = await mkdtemp(join(tmpdir(), "docktally-spool-"));
	t.after(() => rm(directory, { recursive: true }));
	overrideTmpdir(t, directory);
	const { write } = server.photoStore;
	let entries;
	t.mock.method(server.photoStore, "write", async (key, bytes) => {
		entries = await readdir(directory);
		return write(key, bytes);
	});
	await addPhoto(driver, await newStop());
	assert.deepEqual(entries, []);
});

test("an upload gets 503 when the temporary directory is not writable", async t => {
	overrideTmpdir(t, join(tmpdir(), randomUUID()));
	assert.equal((await upload(await newStop())).status, 503);
});

test("the files of an upload that died before its row was saved are swept, and no others", async () => {
	const stop = await newStop();
	const before = fileCount();
	await server.sql(`ALTER TABLE documents ADD CONSTRAINT dies CHECK (stop_id <> '${stop.id}')`);
	await upload(stop);
	assert.equal(fileCount(), before + 2);
	await server.hurryJobs();
	const sweeps = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sweepPhoto'";
	await waitUntil(async () => (await server.sql(sweeps)).length === 0);
	assert.equal(fileCount(), before);
});
