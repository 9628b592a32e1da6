import { parseMoney, parseNumber } from "@docktally/rules/typedValues";
import { useState } from "react";
import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/** Its value is a number, null while blank, or the text itself while that is no number, which the server refuses. */
export function NumberField({ parse = parseNumber, format = String, ...props }) {
	const {
		field: { value = null, onChange },
	} = useController({ name: props.name });
	const [typed, setTyped] = useState("");
	const read = text => (text.trim() ? (parse(text) ?? text) : null);
	const written = typeof value === "number" ? format(value) : (value ?? "");

	function type(text) {
		setTyped(text);
		onChange(read(text));
	}

	return (
		<TextField
			inputMode="numeric"
			{...props}
			value={read(typed) === value ? typed : written}
			onChangeText={type}
		/>
	);
}

const asDollars = cents => (cents / 100).toFixed(2);

/** Typed in dollars, held in cents. */
export const MoneyField = props => (
	<NumberField prefix="$" inputMode="decimal" parse={parseMoney} format={asDollars} {...props} />
);
