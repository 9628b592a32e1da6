import { STARTING_POLICY, STOP_TYPES } from "@docktally/rules/limits";
import { movedToDate, stopPlan, unfinishedStops } from "@docktally/rules/loadCopy";
import { parseDate } from "@docktally/rules/typedValues";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EditorScreen } from "../../../components/forms/EditorScreen";
import { LoadedScreen } from "../../../components/LoadedScreen";
import { useApi } from "../../../hooks/useApi";
import { api } from "../../../services/api";
import { newId } from "../../../services/newId";
import { useLiveLoad } from "../useLiveLoad";
import { formValuesOf, LoadFields } from "./LoadFields";
import { blankStop } from "./StopFields";

function NewLoadEditor({ title, query, startFrom }) {
	const navigation = useNavigation();
	// Chosen here, so that saving again after a lost answer makes no second load.
	const [id] = useState(newId);
	return (
		<LoadedScreen narrow title={title} query={query}>
			{data => (
				<EditorScreen
					title={title}
					submitLabel="Assign load"
					defaultValues={startFrom(data)}
					save={values => api.post("/loads", { ...values, id })}
					success="Load assigned"
					onSaved={() => navigation.replace("Load", { loadId: id })}
				>
					<LoadFields />
				</EditorScreen>
			)}
		</LoadedScreen>
	);
}

export function NewLoadScreen() {
	const query = useApi("/policies/latest", undefined, { gcTime: 0 });
	const blank = ({ policy }) =>
		formValuesOf({ policy: policy ?? STARTING_POLICY, stops: STOP_TYPES.map(blankStop) });
	return <NewLoadEditor title="New load" query={query} startFrom={blank} />;
}

export function CopyLoadScreen({ route: { params } }) {
	const date = parseDate(String(params.date));
	const copy = load =>
		formValuesOf({
			...load,
			reference: "",
			customerReference: null,
			stops: (date ? movedToDate(load.stops, date) : load.stops).map(stopPlan),
		});
	return <NewLoadEditor title="Copy load" query={useLiveLoad(params.loadId)} startFrom={copy} />;
}

export function HandOverScreen({ route: { params } }) {
	const rest = load => formValuesOf({ ...load, driver: null, stops: unfinishedStops(load).map(stopPlan) });
	return <NewLoadEditor title="Give to another driver" query={useLiveLoad(params.loadId)} startFrom={rest} />;
}
