/** Who gets a customer's reply: the dispatcher who entered the load, or else the longest-serving one. */
export async function replyAddress(scope, loadId) {
	const { dispatcherId } = await scope.loads.find(loadId);
	const dispatchers = await scope.users.findAll({
		where: { role: "dispatcher", deactivatedAt: null },
		order: [["createdAt", "ASC"]],
	});
	const dispatcher = dispatchers.find(({ id }) => id === dispatcherId) ?? dispatchers[0];
	return dispatcher && { name: dispatcher.name, address: dispatcher.email };
}
