import { isOnSite } from "@docktally/rules/loadStatus";
import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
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

const CANT_BE_UNDONE = "This records the time now, marked as manual. It can't be undone.";

const STEPS = {
	arrive: {
		label: "I've arrived",
		question: { title: "Record your arrival?", message: CANT_BE_UNDONE, yes: "Record arrival" },
	},
	checkIn: { label: "Check In" },
	atDoor: { label: "At Door" },
	waitOffSite: { label: "Waiting off site" },
	backOnSite: { label: "Back on site" },
	depart: {
		label: "Mark Departed",
		question: { title: "Record your departure?", message: CANT_BE_UNDONE, yes: "Record departure" },
	},
};

const NEXT_STEP = { pending: "arrive", arrived: "checkIn", checkedIn: "atDoor" };

/** `[resting, rest]`: whether buttons ignore taps for the moment, and a way to start that moment. */
function useRest() {
	const [resting, setResting] = useState(false);
	useEffect(() => {
		if (!resting) return;
		const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [resting]);
	return [resting, () => setResting(true)];
}

function StepButton({ stop, step, onTaken, ...button }) {
	const confirm = useConfirm();
	const toast = useToast();
	const { label, question } = STEPS[step];

	async function press() {
		if (question && !(await confirm(question))) return;
		onTaken?.();
		await takeStep(stop.id, step).catch(() =>
			toast("This phone could not save the step. Free some storage.", "red"),
		);
	}

	return <Button label={label} onPress={press} {...button} />;
}

/** The one big button: the stop's next step, and then its paperwork. */
export function NextAction({ load, stop }) {
	const navigation = useNavigation();
	const documents = useDocuments(load);
	const [resting, rest] = useRest();
	const step = NEXT_STEP[stop.status];
	if (step)
		return <StepButton big kind="primary" stop={stop} step={step} disabled={resting} onTaken={rest} />;
	const done = hasRequiredDocument(stop, documents);
	return (
		<Button
			big
			kind={done ? "plain" : "primary"}
			icon="camera"
			disabled={resting}
			label={done ? "Add another photo" : `Add ${requiredDocumentType(stop)} photo`}
			onPress={() => navigation.navigate("AddDocument", { loadId: load.id, stopId: stop.id })}
		/>
	);
}

export function StopActions({ load, stop }) {
	const [resting, rest] = useRest();
	const waitStep = stop.offSiteAt ? "backOnSite" : "waitOffSite";
	return (
		<>
			<NextAction load={load} stop={stop} />
			{isOnSite(stop) && (
				<Row wrap>
					<StepButton grow stop={stop} step={waitStep} disabled={resting} onTaken={rest} />
					<StepButton grow stop={stop} step="depart" />
				</Row>
			)}
		</>
	);
}
