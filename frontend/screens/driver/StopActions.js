import { isOnSite } from "@docktally/rules/loadStatus";
import { hasRequiredDocument, requiredDocumentType } from "@docktally/rules/paperwork";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { takeStep } from "../../services/driver/takeStep";

const CANT_BE_UNDONE = "This records the time now, marked as manual. It can't be undone.";

const STEPS = {
	arrive: {
		label: "I've arrived",
		question: { title: "Record your arrival?", message: CANT_BE_UNDONE, yes: "Record arrival" },
	},
	checkIn: { label: "Check In" },
	atDoor: { label: "At Door" },
	depart: {
		label: "Mark Departed",
		question: { title: "Record your departure?", message: CANT_BE_UNDONE, yes: "Record departure" },
	},
};

const NEXT_STEP = { pending: "arrive", arrived: "checkIn", checkedIn: "atDoor" };

function StepButton({ stop, step, ...button }) {
	const confirm = useConfirm();
	const toast = useToast();
	const { label, question } = STEPS[step];

	async function press() {
		if (question && !(await confirm(question))) return;
		await takeStep(stop.id, step).catch(() =>
			toast("This phone could not save the step. Free some storage.", "red"),
		);
	}

	return <Button label={label} onPress={press} {...button} />;
}

/** The one big button: the stop's next step, and then its paperwork. */
export function NextAction({ load, stop }) {
	const navigation = useNavigation();
	const step = NEXT_STEP[stop.status];
	if (step) return <StepButton big kind="primary" stop={stop} step={step} />;
	const done = hasRequiredDocument(stop, load.documents);
	return (
		<Button
			big
			kind={done ? "plain" : "primary"}
			icon="camera"
			label={done ? "Add another photo" : `Add ${requiredDocumentType(stop)} photo`}
			onPress={() => navigation.navigate("AddDocument", { loadId: load.id, stopId: stop.id })}
		/>
	);
}

export const StopActions = ({ load, stop }) => (
	<>
		<NextAction load={load} stop={stop} />
		{isOnSite(stop) && (
			<Row wrap>
				<StepButton grow stop={stop} step="depart" />
			</Row>
		)}
	</>
);
