import { api } from "../../services/api";
import { DateTimeField } from "../forms/DateTimeField";
import { FormSheet } from "../forms/FormSheet";
import { TextField } from "../forms/TextField";

/** Logs a phone call to the customer among a stop's notices. */
export const CallSheet = ({ load, stop, onClose }) => (
	<FormSheet
		title={`Note a call about ${load.reference}`}
		submitLabel="Save call"
		defaultValues={{ recipient: load.contactName ?? "", note: "", at: null }}
		save={values => api.post(`/stops/${stop.id}/calls`, values)}
		success="Call noted"
		onClose={onClose}
	>
		<TextField autoFocus name="recipient" label="Who you spoke to" autoCapitalize="words" />
		<TextField
			multiline
			name="note"
			label="What was said"
			hint="Optional. It goes on the stop's record, which backs the claim."
		/>
		<DateTimeField
			name="at"
			label="Called at"
			hint="Leave blank for just now."
			timeZone={stop.facility.timeZone}
		/>
	</FormSheet>
);
