import {
	FACILITY_FIELDS,
	joinField,
	LOAD_FIELDS,
	slotLabel,
	splitField,
	STOP_FIELDS,
} from "@docktally/rules/importFields";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Chips, optionsOf } from "../../components/Chips";
import { Field } from "../../components/forms/Field";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";

const USUAL_SLOTS = ["", "pickup", "delivery", "pickup2", "delivery2"];

const slotOf = column => splitField(column.field ?? "").slot;

const Choices = props => (
	<Field label={props.label}>
		<Chips {...props} />
	</Field>
);

function LoadChoices({ column, columns, onChoose }) {
	const [slot, setSlot] = useState(slotOf(column) || (columns.map(slotOf).find(Boolean) ?? ""));
	const slots = [...new Set([...USUAL_SLOTS, ...columns.map(slotOf)])].map(value => ({
		value,
		label: value ? slotLabel(value) : "The row's only stop",
	}));
	const stopFields = optionsOf(STOP_FIELDS).map(({ value, label }) => ({
		value: joinField(slot, value),
		label,
	}));
	return (
		<>
			<Choices
				label="About the load"
				options={optionsOf(LOAD_FIELDS)}
				value={column.field}
				onChange={onChoose}
			/>
			<Choices label="Or about a stop. Which one?" options={slots} value={slot} onChange={setSlot} />
			<Choices label="About that stop" options={stopFields} value={column.field} onChange={onChoose} />
		</>
	);
}

export const ColumnSheet = ({ kind, column, columns, onChoose, onClose }) => (
	<Sheet title={column.heading} onClose={onClose}>
		<Text tone="muted">
			{column.sample ? `It starts with “${column.sample}”.` : "It is empty in this file."} Your choice is
			remembered for files with these headings.
		</Text>
		{column.field && <Button label="Leave this column out" onPress={() => onChoose(null)} />}
		{kind === "loads" ? (
			<LoadChoices column={column} columns={columns} onChoose={onChoose} />
		) : (
			<Choices
				label="It holds"
				options={optionsOf(FACILITY_FIELDS)}
				value={column.field}
				onChange={onChoose}
			/>
		)}
	</Sheet>
);
