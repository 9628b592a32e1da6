import { join } from "node:path";
import envPaths from "env-paths";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";

const count = z.coerce.number().int();

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);
const proxyAddresses = z
	.string()
	.transform(list => list.split(",").map(address => address.trim()))
	.pipe(z.array(proxyAddress));

const SENDER_FORMAT = "Set it to the sender's address, such as Docktally <docktally@example.com>.";
const isSenderAddress = value => /.@./.test(addressparser(value)[0]?.address ?? "");

const variables = z.object({
	DATABASE_URL: z.string("Set it to PostgreSQL's address, such as postgres://user:password@host/docktally."),
	HOST: z.string().default("127.0.0.1"),
	PORT: count.min(0).max(65535).default(4000),
	PHOTO_DIR: z.string().default(join(envPaths("docktally", { suffix: "" }).data, "photos")),
	SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Write it as smtp://host:port." }).optional(),
	MAIL_FROM: z.string().refine(isSenderAddress, SENDER_FORMAT).optional(),
	MAPBOX_TOKEN: z.string().startsWith("pk.", "Use a public token, which starts with pk.").optional(),
	PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: "Write it as https://host/path." }).optional(),
	REQUESTS_PER_MINUTE: count.min(1).default(1200),
	TRUST_PROXY: z
		.union([count.min(0), proxyAddresses], "Give the number of proxies, their addresses, or loopback.")
		.default(0),
	NEW_COMPANIES: z.enum(["open", "closed"], "Set it to open or closed.").default("open"),
	MAILS_PER_DAY: count.min(1).default(500),
	STORAGE_MB_PER_COMPANY: count.min(1).default(2500),
	BCRYPT_COST: count.min(4).max(16).default(11),
	LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/** The settings in these environment variables, under the same names. A blank one counts as unset. */
export function readSettings(environment) {
	const { data, error } = variables.safeParse(
		Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== "")),
	);
	if (error) throw new Error(error.issues.map(issue => `${issue.path}: ${issue.message}`).join("\n"));
	if (data.SMTP_URL && !data.MAIL_FROM)
		throw new Error(`MAIL_FROM: Required with SMTP_URL. ${SENDER_FORMAT}`);
	return data;
}
