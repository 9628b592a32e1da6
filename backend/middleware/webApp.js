import { join } from "node:path";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { notFound, unavailable } from "../errors.js";

const EXPORT_DIR = join(import.meta.dirname, "../../frontend/dist");

const pagePolicy = helmet({
	// Mapbox checks a token's allowed sites against the referrer.
	referrerPolicy: { policy: "strict-origin" },
	contentSecurityPolicy: {
		directives: {
			imgSrc: ["'self'", "data:", "blob:", "https://api.mapbox.com"],
			connectSrc: ["'self'", "data:", "blob:"],
			upgradeInsecureRequests: null,
		},
	},
});

const hashedFiles = folder => [
	express.static(join(EXPORT_DIR, folder), { immutable: true, maxAge: "1y" }),
	(req, res, next) => next(notFound("file")),
];

function sendPage(req, res, next) {
	res.sendFile("index.html", { root: EXPORT_DIR }, error => {
		if (error?.code === "ENOENT") next(unavailable("The web app is not built. Run `npm run build`."));
	});
}

/** Serves the web export. Any address that is not a file gets the page, so deep links survive a reload. */
export const webApp = express
	.Router()
	.use(pagePolicy, compression())
	.use("/_expo", hashedFiles("_expo"))
	.use("/assets", hashedFiles("assets"))
	.use(express.static(EXPORT_DIR))
	.get("/{*screen}", sendPage);
