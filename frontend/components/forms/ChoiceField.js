import { useController } from "react-hook-form";
import { Switch } from "react-native-paper";
import { Chips } from "../Chips";
import { ItemRow } from "../ItemRow";
import { Field } from "./Field";

export function ChoiceField({ name, label, hint, options }) {
	const {
		field: { value, onChange },
		fieldState: { error },
	} = useController({ name });
	return (
		<Field label={label} hint={hint} error={error}>
			<Chips label={label} options={options} value={value} onChange={onChange} />
		</Field>
	);
}

export const SwitchRow = ({ value, onChange, ...row }) => (
	<ItemRow {...row}>
		<Switch aria-label={row.title} hitSlop={14} value={Boolean(value)} onValueChange={onChange} />
	</ItemRow>
);

export function SwitchField({ name, ...row }) {
	const {
		field: { value, onChange },
	} = useController({ name });
	return <SwitchRow value={value} onChange={onChange} {...row} />;
}
