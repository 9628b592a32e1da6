import { stopPlan } from "@docktally/rules/loadCopy";
import { billingOf, editRefusal } from "@docktally/rules/loadEdits";
import { isEditable } from "@docktally/rules/loadStatus";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { Banner } from "../../../components/Banner";
import { EditorScreen } from "../../../components/forms/EditorScreen";
import { SubmitBar } from "../../../components/forms/SubmitBar";
import { LoadedScreen } from "../../../components/LoadedScreen";
import { api } from "../../../services/api";
import { useLiveLoad } from "../useLiveLoad";
import { formValuesOf, LoadFields } from "./LoadFields";

// Says at once that saving has become impossible, so that nobody goes on typing in vain.
function SaveBar({ refusal, action }) {
	const { isSubmitting, isSubmitSuccessful } = useFormState();
	if (refusal && !isSubmitting && !isSubmitSuccessful)
		return <Banner tone="red" message={refusal} action={action} />;
	return <SubmitBar label="Save changes" />;
}

function LoadEditor({ load, onLeave }) {
	const [opened, setOpened] = useState(load);
	const seen = { revision: opened.revision, billingWas: billingOf(opened) };
	const stops = opened.stops.map(stop => ({ id: stop.id, ...stopPlan(stop) }));
	const action = isEditable(load)
		? { label: "Start from theirs", onPress: () => setOpened(load) }
		: { label: "Go back", onPress: onLeave };
	return (
		<EditorScreen
			key={opened.updatedAt}
			title={`Edit ${opened.reference}`}
			defaultValues={formValuesOf({ ...opened, stops })}
			save={values => api.put(`/loads/${load.id}`, { ...values, ...seen })}
			success="Load saved"
			footer={<SaveBar refusal={editRefusal(load, seen)} action={action} />}
		>
			<LoadFields />
		</EditorScreen>
	);
}

export function EditLoadScreen({ navigation, route }) {
	return (
		<LoadedScreen narrow title="Edit load" query={useLiveLoad(route.params.loadId)}>
			{load => <LoadEditor load={load} onLeave={navigation.goBack} />}
		</LoadedScreen>
	);
}
