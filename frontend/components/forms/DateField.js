import { parseDate } from "@docktally/rules/typedValues";
import { useController } from "react-hook-form";
import { DateInput, dateText } from "./DateInputs";
import { Field } from "./Field";
import { useSubmit } from "./Form";

const isDate = text => Boolean(parseDate(text)) || "Enter a date, such as 3/14/2027.";

/** A typed date as it goes in a web address: 3-14-2027. */
export const dateParam = text => dateText(parseDate(text)).replaceAll("/", "-");

/** A day, which the form holds as text that `parseDate` reads. `validate` adds checks by name. */
export function DateField({ name, label, hint, validate }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ name, rules: { validate: { isDate, ...validate } } });
	return (
		<Field label={label} hint={hint} error={error}>
			<DateInput
				ref={ref}
				label={label}
				value={value}
				invalid={Boolean(error)}
				onChangeText={onChange}
				onSubmitEditing={useSubmit()}
			/>
		</Field>
	);
}
