import { isOnSite, isOpen } from "@docktally/rules/loadStatus";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Linking } from "react-native";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { device } from "../../services/device";
import { runDuties } from "../../services/driver/duties";
import { takeStep } from "../../services/driver/takeStep";
import { pickPhoto } from "../../services/uploads/photoQueue";

const NO_CAMERA = {
	message: "Docktally may not use the camera. Allow it in Settings, or choose from the library.",
	action: { label: "Settings", onPress: () => Linking.openSettings() },
};
const NOT_SAVED = {
	message: "That photo could not be saved. Check that it is a picture and that there is free storage.",
};

// A truck that stays to sleep in the yard would otherwise run up detention that no broker owes.
const RELEASED = {
	title: "Have you been released?",
	message:
		"If they are done with you, mark your departure now, even if you stay parked here. It is recorded as manual and can't be undone.",
	yes: "Mark Departed",
	no: "Not yet",
};

/** `add(source)` queues a photo and returns to its load. `problem` is a Banner's props when that failed. */
export function useAddPhoto({ load, stop, type }) {
	const navigation = useNavigation();
	const confirm = useConfirm();
	const toast = useToast();
	const [busySource, setBusySource] = useState(null);
	const [problem, setProblem] = useState(null);

	async function finish() {
		runDuties();
		toast(`${type} photo saved`);
		navigation.popTo("Load", { loadId: load.id });
		if (!isOpen(load) || !isOnSite(stop) || !(await confirm(RELEASED))) return;
		await takeStep(stop.id, "depart").catch(() =>
			toast("The departure could not be saved. Try again.", "red"),
		);
	}

	async function add(source) {
		setProblem(null);
		setBusySource(source);
		try {
			if (source === "camera" && !(await device.photos.requestPermission())) setProblem(NO_CAMERA);
			else if (await pickPhoto(source, { load, stop, type })) finish();
		} catch {
			setProblem(NOT_SAVED);
		}
		setBusySource(null);
	}

	return { add, busySource, problem };
}
