import { toWallClock } from "@docktally/rules/localTime";
import { DAY } from "@docktally/rules/units";
import { useState } from "react";
import { DateField, dateParam } from "../../../components/forms/DateField";
import { dateText } from "../../../components/forms/DateInputs";
import { FormSheet } from "../../../components/forms/FormSheet";

export function CopySheet({ onDate, onClose }) {
	const [tomorrow] = useState(() => dateText(toWallClock(Date.now() + DAY)));
	return (
		<FormSheet
			title="Copy to a new date"
			submitLabel="Continue"
			defaultValues={{ date: tomorrow }}
			save={({ date }) => dateParam(date)}
			onSaved={onDate}
			onClose={onClose}
		>
			<DateField
				name="date"
				label="First appointment"
				hint="Later stops move with it, and each keeps its local time."
			/>
		</FormSheet>
	);
}
