import { Router } from "express";

const waiting = new Map();

/** Holds each push until the dev app's inbox collects it. */
export const pretendPushSender = {
	async send(token, title, body, data) {
		waiting.set(token, [...(waiting.get(token) ?? []), { title, body, data }]);
	},
};

export const pushRoutes = Router().get("/dev/pushes", ({ query: { token } }, res) => {
	res.json(waiting.get(token) ?? []);
	waiting.delete(token);
});
