import express from "express";
import { notFound } from "./errors.js";
import { answerError } from "./middleware/answerError.js";
import { logRequest } from "./middleware/logRequest.js";
import { webApp } from "./middleware/webApp.js";
import { mountRoutes, routes } from "./routes/index.js";

function keepPrivate(req, res, next) {
	res.setHeader("Cache-Control", "no-store");
	res.setHeader("X-Content-Type-Options", "nosniff");
	next();
}

export function createApp({ TRUST_PROXY }) {
	const app = express().disable("x-powered-by").disable("etag").set("trust proxy", TRUST_PROXY);
	app.locals.routes = routes;
	app.use("/app", webApp);
	app.use(logRequest, keepPrivate);
	mountRoutes(app);
	app.get("/", (req, res) => res.redirect("/app/"));
	app.use((req, res, next) => next(notFound("address")));
	app.use(answerError);
	return app;
}
