import { MINUTE, SECOND } from "./units.js";

const dollars = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
const twoDigits = number => String(number).padStart(2, "0");

/** $1,068.75 */
export const formatMoney = cents => dollars.format(cents / 100);

/** 45 min, 2 h 08 min */
export function formatMinutes(minutes) {
	const whole = Math.floor(minutes);
	return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${twoDigits(whole % 60)} min`;
}

/** 2 h 08 min 20 s. Odd seconds show, because they can tip a billing block. */
export function formatSpan(ms) {
	const seconds = Math.ceil(ms / SECOND);
	return formatMinutes(seconds / 60) + (seconds % 60 ? ` ${seconds % 60} s` : "");
}

/** 2:47:18 */
export function formatTimer(ms) {
	const minutes = Math.floor(ms / MINUTE);
	return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(Math.floor(ms / SECOND) % 60)}`;
}

/** 85 m, 2.4 km */
export const formatDistance = meters =>
	meters < 1000 ? `${Math.round(meters)} m` : `${(meters / 1000).toFixed(1)} km`;

/** 1 load, 3 loads */
export const formatCount = (count, one, many = `${one}s`) =>
	`${count.toLocaleString("en-US")} ${count === 1 ? one : many}`;

/** Joins the parts that are set: "RF-20418 · Pickup". */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
