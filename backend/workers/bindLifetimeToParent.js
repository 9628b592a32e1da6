/**
 * Makes this child process exit when its parent disconnects. It ignores SIGINT and SIGTERM, so that a signal to
 * the process group does not abort a request that the server is draining.
 */
export function bindLifetimeToParent() {
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
	process.on("disconnect", () => process.exit());
}
