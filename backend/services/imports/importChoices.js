/** The columns and matches that the company's dispatchers have settled, by key. */
export async function recallChoices(scope) {
	const choices = await scope.importChoices.findAll({ attributes: ["key", "value"], raw: true });
	return Object.fromEntries(choices.map(({ key, value }) => [key, value]));
}

export async function rememberChoices(scope, { layoutKey, columns, questions }, { mapping = {} }) {
	const layout = [layoutKey, columns.map(({ heading, field }) => [heading, field])];
	const choices = [...questions.lasting, ...(layoutKey && Object.keys(mapping).length ? [layout] : [])];
	if (!choices.length) return;
	await scope.transaction(async tx => {
		await tx.importChoices.destroy({ key: choices.map(([key]) => key) });
		await tx.importChoices.bulkCreate(choices.map(([key, value]) => ({ key, value })));
	});
}
