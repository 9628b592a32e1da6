import { useState } from "react";
import { hasChanges, useApiForm } from "../../hooks/useApiForm";
import { useAskBeforeClosing } from "../../hooks/useAskBeforeClosing";
import { Banner } from "../Banner";
import { Sheet } from "../Sheet";
import { Form } from "./Form";
import { SubmitBar } from "./SubmitBar";

/** Returns the props of a Sheet that holds a form. `options` are those of `useApiForm`. */
export function useFormSheet({
	title,
	submitLabel = "Save",
	danger,
	onSaved,
	onClose,
	children,
	...options
}) {
	const form = useApiForm({
		...options,
		onSaved(result) {
			onClose();
			return onSaved?.(result);
		},
	});
	const [isCloseRequested, setIsCloseRequested] = useState(false);
	const isDirty = hasChanges(form);
	useAskBeforeClosing(isDirty);

	return {
		title,
		onClose: isDirty ? () => setIsCloseRequested(true) : onClose,
		children: <Form form={form}>{children}</Form>,
		footer: (
			<Form form={form}>
				{isCloseRequested && (
					<Banner
						message="What you entered here has not been saved."
						action={{ label: "Discard", onPress: onClose }}
					/>
				)}
				<SubmitBar label={submitLabel} kind={danger ? "danger" : "primary"} />
			</Form>
		),
	};
}

/** A short form in a dialog. It closes after a save, and asks before discarding changes. */
export const FormSheet = props => <Sheet {...useFormSheet(props)} />;
