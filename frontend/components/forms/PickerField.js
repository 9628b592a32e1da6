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
 * `extra(pick)` adds to the sheet, such as a button that picks null or a new record.
 */
export function PickerField({ name, label, hint, grow, placeholder = "Choose", extra, onPicked, ...sheet }) {
	const {
		field: { onChange: setId },
		fieldState: { error },
	} = useController({ name });
	const {
		field: { value: record, onChange: setRecord },
	} = useController({ name: name.replace(/Id$/, "") });
	const [open, setOpen] = useState(false);
	const shown = record?.name ?? placeholder;

	function pick(item) {
		setId(item?.id ?? null);
		setRecord(item);
		setOpen(false);
		onPicked?.(item);
	}

	return (
		<Field label={label} hint={hint} error={error} grow={grow}>
			<Tappable
				aria-label={`${label}: ${shown}`}
				style={useInputFrame({ invalid: error })}
				onPress={() => setOpen(true)}
			>
				<Text tone={record ? "text" : "muted"} grow numberOfLines={2}>
					{shown}
				</Text>
				<Icon name="chevron-down" tone="muted" size={18} />
			</Tappable>
			{open && (
				<PickerSheet title={label} onPick={pick} onClose={() => setOpen(false)} {...sheet}>
					{extra?.(pick)}
				</PickerSheet>
			)}
		</Field>
	);
}
