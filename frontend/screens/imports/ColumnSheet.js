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

const WHOLE_LOAD = "load";
const SUBJECT_LABELS = { [WHOLE_LOAD]: "The whole load", "": "The row's only stop" };
const USUAL_SUBJECTS = [WHOLE_LOAD, "", "pickup", "delivery", "pickup2", "delivery2"];

const slotOf = column => splitField(column.field ?? "").slot;

const Choices = props => (
	<Field label={props.label}>
		<Chips {...props} />
	</Field>
);

function LoadChoices({ column, columns, onChoose }) {
	const isStopColumn = column.field && !(column.field in LOAD_FIELDS);
	const [subject, setSubject] = useState(isStopColumn ? slotOf(column) : WHOLE_LOAD);
	const subjects = [...new Set([...USUAL_SUBJECTS, ...columns.map(slotOf)])].map(value => ({
		value,
		label: SUBJECT_LABELS[value] ?? slotLabel(value),
	}));
	const fields =
		subject === WHOLE_LOAD
			? optionsOf(LOAD_FIELDS)
			: optionsOf(STOP_FIELDS).map(({ value, label }) => ({ value: joinField(subject, value), label }));
	return (
		<>
			<Choices label="It is about" options={subjects} value={subject} onChange={setSubject} />
			<Choices label="It holds" options={fields} value={column.field} onChange={onChoose} />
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
