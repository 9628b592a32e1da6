import { isOpen } from "@docktally/rules/loadStatus";
import { phoneHealth } from "@docktally/rules/phoneHealth";
import { useAction } from "../../hooks/useAction";
import { api } from "../../services/api";
import { Button } from "../Button";
import { Row } from "../Layout";
import { Pill } from "../Pill";

/** Whether an open load has reached its driver's phone, and that phone can track it. */
export function PhonePill({ load }) {
	if (!isOpen(load)) return null;
	const { works, label } = phoneHealth(load);
	return <Pill label={label} tone={works ? "green" : "amber"} icon={works ? "location" : "alert-circle"} />;
}

export function RemindDriverButton({ loadId }) {
	const { run, busy } = useAction(() => api.post(`/loads/${loadId}/remind`), { success: "Reminder sent" });
	return <Button label="Remind driver" busy={busy} onPress={run} />;
}

export const PhoneStatus = ({ load }) =>
	isOpen(load) && (
		<Row wrap spread>
			<PhonePill load={load} />
			{!phoneHealth(load).works && <RemindDriverButton loadId={load.id} />}
		</Row>
	);
