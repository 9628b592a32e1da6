import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ENTRY = join(import.meta.dirname, "../../server.js");
const KEPT_OUTPUT = 1_000_000;

/** The production entry in a process of its own: `{url, pid, output(), stop(signal)}`. */
export async function serverProcess(variables) {
	const env = {
		PATH: process.env.PATH,
		PGPASSWORD: process.env.PGPASSWORD,
		PORT: "0",
		LOG_LEVEL: "warn",
		...variables,
	};
	// Run outside the checkout, so that a developer's .env can't reach it.
	const child = spawn(process.execPath, [ENTRY], { env, cwd: tmpdir() });
	const exited = once(child, "exit");
	let output = "";
	const url = await new Promise((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", text => {
				if (output.length > KEPT_OUTPUT) return;
				output += text;
				const address = /listening on (\S+)/.exec(text)?.[1];
				if (address) resolve(address);
			});
		}
		exited.then(() => reject(new Error(output)));
	});

	async function stop(signal = "SIGTERM") {
		child.kill(signal);
		const [code] = await exited;
		return code;
	}

	return { url, pid: child.pid, output: () => output, stop };
}
