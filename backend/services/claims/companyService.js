export const findCompany = scope => scope.companies.find(scope.actor.companyId, { raw: true });

export const saveCompany = async (scope, details) =>
	(await scope.companies.update(details, { id: scope.actor.companyId }))[0];
