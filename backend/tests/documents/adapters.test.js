import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { diskPhotoStore } from "../../adapters/diskPhotoStore.js";
import { relayPushSender } from "../../adapters/relayPushSender.js";
import { smtpMailer } from "../../adapters/smtpMailer.js";
import { startMailbox } from "../support/mailbox.js";

test("the mailer delivers to a loopback relay that has a self-signed certificate", async t => {
	const mailbox = await startMailbox({ disabledCommands: [], logger: false });
	t.after(mailbox.stop);
	await smtpMailer(mailbox.settings).send({ to: "ap@example.com", text: "Hello" });
	assert.equal(mailbox.to("ap@example.com").length, 1);
});

test("the relay is posted each push as JSON, and its refusal or absence fails the job", async t => {
	const posts = [];
	const relay = createServer(async (req, res) => {
		posts.push([req.method, req.url, req.headers["content-type"], await json(req)]);
		res.writeHead(posts.length === 1 ? 202 : 500, { Connection: "close" }).end();
	});
	t.after(() => relay.close());
	await once(relay.listen(0, "127.0.0.1"), "listening");
	const push = {
		token: "phone",
		title: "New load RF-1",
		body: "Łódź to Tulsa, OK",
		data: { loadId: "load" },
	};
	const send = PUSH_RELAY_URL => relayPushSender({ PUSH_RELAY_URL }).send(...Object.values(push));
	const url = `http://127.0.0.1:${relay.address().port}/push`;

	await send(undefined);
	await send(url);
	assert.deepEqual(posts, [["POST", "/push", "application/json", push]]);
	await assert.rejects(send(url), /answered 500/);
	await once(relay.close(), "close");
	await assert.rejects(send(url), /fetch failed/);
});

test("the disk store keeps a file private and whole, and removes it once", async t => {
	const folder = await mkdtemp(join(tmpdir(), "docktally-photos-"));
	t.after(() => rm(folder, { recursive: true }));
	const store = diskPhotoStore({ PHOTO_DIR: join(folder, "new") });
	await store.write("company/photo.jpg", Buffer.from("page"));

	assert.equal(String(await store.read("company/photo.jpg")), "page");
	assert.deepEqual(await readdir(join(folder, "new/company")), ["photo.jpg"]);
	assert.equal((await stat(join(folder, "new/company/photo.jpg"))).mode & 0o777, 0o600);
	await store.remove("company/photo.jpg");
	await store.remove("company/photo.jpg");
	await assert.rejects(store.read("company/photo.jpg"), { code: "ENOENT" });
});
