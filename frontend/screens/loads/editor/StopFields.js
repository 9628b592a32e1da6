import { STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { MAX } from "@docktally/rules/limits";
import { useState } from "react";
import { useFieldArray, useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { optionsOf } from "../../../components/Chips";
import { FacilityField } from "../../../components/facilities/FacilityField";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { FieldError } from "../../../components/forms/Field";
import { Row } from "../../../components/Layout";
import { UsualWait } from "../../../components/stops/UsualWait";
import { SectionLabel } from "../../../components/Text";

const TYPES = optionsOf(STOP_TYPE_LABELS);

export const blankStop = type => ({
	type,
	facilityId: null,
	facility: null,
	appointmentAt: null,
	appointmentEndAt: null,
});

function Appointment({ name, timeZone }) {
	const { getValues, setValue } = useFormContext();
	const start = useWatch({ name: `${name}.appointmentAt` });
	const [isWindow, setIsWindow] = useState(() => Boolean(getValues(`${name}.appointmentEndAt`)));

	function openWindow() {
		setValue(`${name}.appointmentEndAt`, start, { shouldDirty: true });
		setIsWindow(true);
	}

	return (
		<>
			<DateTimeField
				name={`${name}.appointmentAt`}
				label="Appointment"
				hint="Optional, in the facility's local time."
				timeZone={timeZone}
			/>
			{isWindow && (
				<DateTimeField
					name={`${name}.appointmentEndAt`}
					label="Window end"
					hint="Leave it empty for a fixed time."
					timeZone={timeZone}
				/>
			)}
			{!isWindow && start && <Button kind="link" icon="add" label="Make it a window" onPress={openWindow} />}
		</>
	);
}

function StopCard({ index, count, onSwap, onRemove }) {
	const name = `stops.${index}`;
	const title = `Stop ${index + 1}`;
	const facility = useWatch({ name: `${name}.facility` });
	return (
		<Card role="group" aria-label={title}>
			<Row gap={0} style={styles.header}>
				<SectionLabel grow>{title}</SectionLabel>
				{index > 0 && <IconButton icon="arrow-up" label="Move up" onPress={() => onSwap(index, index - 1)} />}
				{index < count - 1 && (
					<IconButton icon="arrow-down" label="Move down" onPress={() => onSwap(index, index + 1)} />
				)}
				{count > 1 && (
					<IconButton icon="trash-outline" tone="red" label="Remove stop" onPress={() => onRemove(index)} />
				)}
			</Row>
			<ChoiceField name={`${name}.type`} label="Type" options={TYPES} />
			<FacilityField name={`${name}.facilityId`} label="Facility" />
			<UsualWait facilityId={facility?.id} />
			<Appointment name={name} timeZone={facility?.timeZone} />
		</Card>
	);
}

export function StopFields() {
	const { fields, append, swap, remove } = useFieldArray({ name: "stops", keyName: "key" });
	const { errors } = useFormState({ name: "stops" });
	return (
		<>
			{fields.map(({ key }, index) => (
				<StopCard key={key} index={index} count={fields.length} onSwap={swap} onRemove={remove} />
			))}
			<FieldError error={errors.stops} />
			{fields.length < MAX.stopsPerLoad && (
				<Button
					icon="add"
					label="Add stop"
					onPress={() => append(blankStop("delivery"), { shouldFocus: false })}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({ header: { minHeight: 48, marginVertical: -12, marginRight: -10 } });
