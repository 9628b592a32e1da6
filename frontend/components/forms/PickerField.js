import { useState } from "react";
import { useController } from "react-hook-form";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Field } from "./Field";
import { useInputFrame } from "./Input";
import { PickerSheet } from "./PickerSheet";

/**
 * Picks a record. The form holds its id at `name` ("driverId") and the record beside it ("driver").
 * An `optional` field can be reset to null.
 */
export function PickerField({
	name,
	label,
	hint,
	grow,
	placeholder = "Choose",
	optional,
	onPicked,
	...sheet
}) {
	const {
		field: { ref, onChange: setId },
		fieldState: { error },
	} = useController({ name });
	const {
		field: { value: record, onChange: setRecord },
	} = useController({ name: name.replace(/Id$/, "") });
	const [open, setOpen] = useState(false);
	const valueText = record?.name ?? placeholder;

	function pickRecord(item) {
		setId(item?.id ?? null);
		setRecord(item);
		setOpen(false);
		onPicked?.(item);
	}

	return (
		<Field label={label} hint={hint} error={error} grow={grow}>
			<Tappable
				ref={ref}
				aria-label={`${label}: ${valueText}`}
				style={useInputFrame({ invalid: error })}
				onPress={() => setOpen(true)}
			>
				<Text tone={record ? "text" : "muted"} grow numberOfLines={2}>
					{valueText}
				</Text>
				<Icon name="chevron-down" tone="muted" size={18} />
			</Tappable>
			{open && (
				<PickerSheet
					title={label}
					noneLabel={optional && record ? placeholder : undefined}
					onPick={pickRecord}
					onClose={() => setOpen(false)}
					{...sheet}
				/>
			)}
		</Field>
	);
}
