import { formatLocal, fromWallClock, toWallClock } from "@docktally/rules/localTime";
import { parseClockTime, parseDate } from "@docktally/rules/typedValues";
import { useEffect, useEffectEvent, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Row } from "../Layout";
import { DateInput, dateText, TimeInput, timeText } from "./DateInputs";
import { Field } from "./Field";

const UNREADABLE = "unreadable";

const rules = {
	validate: value => value !== UNREADABLE || "Enter a date and a time, such as 3/14/2027 and 8:00 AM.",
};

function toTexts(value, timeZone) {
	if (!value || value === UNREADABLE) return { date: "", time: "" };
	const wallClock = toWallClock(value, timeZone);
	return { date: dateText(wallClock), time: timeText(wallClock) };
}

function toValue({ date, time }, timeZone) {
	if (!date.trim() && !time.trim()) return null;
	const [day, clock] = [parseDate(date), parseClockTime(time)];
	return day && clock ? fromWallClock({ ...day, ...clock }, timeZone) : UNREADABLE;
}

/** A moment typed as the wall clock in `timeZone` reads it. The form holds an ISO time, or null. */
export function DateTimeField({ name, label, hint, timeZone }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ name, rules });
	const [typed, setTyped] = useState(() => toTexts(value, timeZone));

	function type(change) {
		const texts = { ...typed, ...change };
		setTyped(texts);
		onChange(toValue(texts, timeZone));
	}

	// 8:00 stays 8:00 when the facility, and so the zone, is chosen afterwards.
	const followZone = useEffectEvent(() => {
		const shown = toTexts(value, timeZone);
		const meant = toValue(typed, timeZone);
		if (meant !== UNREADABLE && meant !== toValue(shown, timeZone)) onChange(meant);
	});
	useEffect(() => followZone(), [timeZone]);

	const input = { invalid: Boolean(error), style: styles.half };
	const readBack = value && value !== UNREADABLE ? formatLocal(value, timeZone, "full") : hint;
	return (
		<Field label={label} hint={readBack} error={error}>
			<Row wrap gap={8}>
				<DateInput
					{...input}
					ref={ref}
					label={`${label} date`}
					value={typed.date}
					onChangeText={date => type({ date })}
				/>
				<TimeInput
					{...input}
					label={`${label} time`}
					value={typed.time}
					onChangeText={time => type({ time })}
				/>
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
