const nothing = async () => null;
const granted = async () => true;

/** Photo, push and background services that do nothing, for tests of the rest of the app. */
export const quietServices = {
	photos: {
		requestPermission: granted,
		pick: nothing,
		interruptedPick: nothing,
		uriOf: () => null,
		discard: nothing,
	},
	push: {
		requestPermission: granted,
		register: nothing,
		onReceive: nothing,
		onOpen: nothing,
		show: nothing,
		schedule: nothing,
		isPending: nothing,
		withdraw: nothing,
		showing: async () => [],
	},
	backgroundRefresh: { onWake: nothing, setEnabled: nothing },
};
