/** Keeps a signal to the process group from aborting a request that the server is draining. */
export function ignoreStopSignals() {
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
	process.on("disconnect", () => process.exit());
}
