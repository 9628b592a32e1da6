import { isOnSite } from "@docktally/rules/loadStatus";
import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { hasReachedWaitLimit } from "@docktally/rules/stopOrder";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { useDocuments } from "../../hooks/useDocuments";
import { takeStep } from "../../services/driver/takeStep";

// The next step takes the same place on the screen, where the second half of a double tap would land.
const DOUBLE_TAP_MS = 700;

const STEPS = {
	arrive: {
		label: "I've arrived",
		question: { title: "Record your arrival?", yes: "Record arrival" },
	},
	checkIn: { label: "Check In" },
	atDoor: { label: "At Door" },
	waitOffSite: { label: "Waiting off site" },
	backOnSite: { label: "Back on site" },
	depart: {
		label: "Mark Departed",
		question: { title: "Record your departure?", yes: "Record departure" },
	},
};

const NEXT_STEP = { pending: "arrive", arrived: "checkIn", checkedIn: "atDoor" };

/** `[isLocked, lockButtons]`: buttons are disabled for DOUBLE_TAP_MS after `lockButtons()`. */
function useTapLock() {
	const [isLocked, setIsLocked] = useState(false);
	useEffect(() => {
		if (!isLocked) return;
		const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [isLocked]);
	return [isLocked, () => setIsLocked(true)];
}

function StepButton({ stop, step, onTaken, ...button }) {
	const confirm = useConfirm();
	const toast = useToast();
	const { label, question } = STEPS[step];
	const message = `This records the time now at ${stop.facility.name}, marked as manual. It can't be undone.`;

	async function handlePress() {
		if (question && !(await confirm({ ...question, message }))) return;
		onTaken?.();
		await takeStep(stop.id, step).catch(() =>
			toast("This phone could not save the step. Free some storage.", "red"),
		);
	}

	return <Button label={label} onPress={handlePress} {...button} />;
}

/** The primary button: the stop's next step, then its paperwork, then the departure unless `hidesDeparture`. */
export function NextAction({ load, stop, hidesDeparture }) {
	const navigation = useNavigation();
	const hasDocument = hasRequiredDocument(stop, useDocuments(load));
	const [isLocked, lockButtons] = useTapLock();
	const step = NEXT_STEP[stop.status];
	if (step)
		return (
			<StepButton big kind="primary" stop={stop} step={step} disabled={isLocked} onTaken={lockButtons} />
		);
	if (hasDocument && !hidesDeparture) return <StepButton big stop={stop} step="depart" disabled={isLocked} />;
	return (
		<Button
			big
			kind={hasDocument ? "plain" : "primary"}
			icon="camera"
			disabled={isLocked}
			label={hasDocument ? "Add another photo" : `Add ${requiredDocumentType(stop)} photo`}
			onPress={() => navigation.navigate("AddDocument", { loadId: load.id, stopId: stop.id })}
		/>
	);
}

export function StopActions({ load, stop }) {
	const [isLocked, lockButtons] = useTapLock();
	const waitStep = stop.offSiteAt ? "backOnSite" : "waitOffSite";
	const isWaitStepAllowed = waitStep === "backOnSite" || !hasReachedWaitLimit(load, stop.id);
	return (
		<>
			<NextAction hidesDeparture load={load} stop={stop} />
			{isOnSite(stop) && (
				<Row wrap>
					{isWaitStepAllowed && (
						<StepButton grow stop={stop} step={waitStep} disabled={isLocked} onTaken={lockButtons} />
					)}
					<StepButton grow stop={stop} step="depart" />
				</Row>
			)}
		</>
	);
}
