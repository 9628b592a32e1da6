import { button } from "./controls.js";

/** A stop's card, in the Load editor or in Load review. */
export const stopCard = (page, number) => page.getByRole("group", { name: `Stop ${number}`, exact: true });

/** Chooses a driver, facility or customer by name in the picker with this label. */
export async function pick(page, label, name, within = page) {
	await button(within, new RegExp(`^${label}:`)).click();
	await button(page.getByRole("dialog"), new RegExp(name)).click();
}
