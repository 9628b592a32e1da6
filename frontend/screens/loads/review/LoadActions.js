import { isEditable, isOpen } from "@docktally/rules/loadStatus";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { ClaimButton } from "../../../components/claims/ClaimButton";
import { useAction } from "../../../hooks/useAction";
import { api } from "../../../services/api";
import { CopySheet } from "./CopySheet";

export function LoadActions({ load, grow }) {
	const navigation = useNavigation();
	const [askingDate, setAskingDate] = useState(false);
	const copy = date => navigation.navigate("CopyLoad", { loadId: load.id, date });
	const isDated = load.stops.some(stop => stop.appointmentAt);
	const cancel = useAction(() => api.post(`/loads/${load.id}/cancel`), {
		success: "Load cancelled",
		question: {
			title: `Cancel ${load.reference}?`,
			message: `${load.driver.name} is told and tracking stops. Any detention so far can still be claimed. This can't be undone.`,
			yes: "Cancel this load",
			no: "Keep it",
			danger: true,
		},
	});

	return (
		<>
			{isOpen(load) && (
				<Button grow={grow} kind="danger" label="Cancel load" busy={cancel.busy} onPress={cancel.run} />
			)}
			<Button grow={grow} label="Copy" onPress={() => (isDated ? setAskingDate(true) : copy())} />
			{isEditable(load) && (
				<Button
					grow={grow}
					kind="primary"
					label="Edit"
					onPress={() => navigation.navigate("EditLoad", { loadId: load.id })}
				/>
			)}
			<ClaimButton grow={grow} load={load} />
			{askingDate && <CopySheet onDate={copy} onClose={() => setAskingDate(false)} />}
		</>
	);
}
