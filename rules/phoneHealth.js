/** Whether a driver's phone can record stops by itself, as the phone reports it and dispatchers read it. */
export const TRACKING_STATES = {
	on: { works: true, label: "Tracking on" },
	browser: { works: false, label: "Tracks only while open" },
	foregroundOnly: { works: false, label: "Background location off" },
	approximate: { works: false, label: "Precise location off" },
	servicesOff: { works: false, label: "Location turned off" },
	stalled: { works: false, label: "Tracking did not start" },
	denied: { works: false, label: "Location not allowed" },
};

/** Whether an open load has reached its driver's phone, and that phone can track it: `{works, label}`. */
export function phoneHealth(load) {
	if (!load.deliveredAt) return { works: false, label: "Not on the phone yet" };
	return TRACKING_STATES[load.driver.tracking] ?? { works: false, label: "Tracking not set up" };
}
