// Screens behind the top one stay in the page, so these find only what a person can see.

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const field = (scope, name) => scope.getByLabel(name, { exact: true }).filter({ visible: true });

export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const heading = (scope, name) => scope.getByRole("heading", { name, exact: true });

/** Opens a section from the tab bar or the side bar. */
export const goTo = (page, name) =>
	page
		.getByRole("tab", { name })
		.or(button(page.getByRole("navigation"), name))
		.click();

export async function fillIn(scope, values) {
	for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}
