import { parseClockTime, parseDate } from "@docktally/rules/typedValues";
import { useState } from "react";
import { DatePickerModal, en, registerTranslation, TimePickerModal } from "react-native-paper-dates";
import { IconButton } from "../Button";
import { Input } from "./Input";

registerTranslation("en", en);

export const dateText = ({ year, month, day }) => `${month + 1}/${day}/${year}`;

export const timeText = ({ hours, minutes }) =>
	`${hours % 12 || 12}:${String(minutes).padStart(2, "0")} ${hours % 24 < 12 ? "AM" : "PM"}`;

function InputWithPicker({ icon, pickLabel, picker, ...input }) {
	const [open, setOpen] = useState(false);
	const close = () => setOpen(false);

	function pick(text) {
		if (text) input.onChangeText(text);
		close();
	}

	return (
		<>
			<Input
				autoCorrect={false}
				{...input}
				trailing={
					<IconButton icon={icon} label={pickLabel} tone="blue" size={20} onPress={() => setOpen(true)} />
				}
			/>
			{open && picker({ visible: true, locale: "en", onDismiss: close }, pick)}
		</>
	);
}

/** A date as text, typed or picked from a calendar. Read it with `parseDate`. */
export function DateInput(input) {
	const typed = parseDate(input.value);
	// The calendar answers in the device's zone, so only its year, month and day are kept.
	const asText = date =>
		date && dateText({ year: date.getFullYear(), month: date.getMonth(), day: date.getDate() });
	const picker = (modal, pick) => (
		<DatePickerModal
			{...modal}
			mode="single"
			date={typed && new Date(typed.year, typed.month, typed.day)}
			onConfirm={({ date }) => pick(asText(date))}
		/>
	);
	return (
		<InputWithPicker
			icon="calendar-outline"
			pickLabel="Open the calendar"
			placeholder="M/D/YYYY"
			picker={picker}
			{...input}
		/>
	);
}

/** A time of day as text, typed or picked from a clock. Read it with `parseClockTime`. */
export function TimeInput(input) {
	const picker = (modal, pick) => (
		<TimePickerModal
			{...modal}
			hours={8}
			minutes={0}
			{...parseClockTime(input.value)}
			onConfirm={time => pick(timeText(time))}
		/>
	);
	return (
		<InputWithPicker
			icon="time-outline"
			pickLabel="Open the clock"
			placeholder="H:MM AM"
			picker={picker}
			{...input}
		/>
	);
}
