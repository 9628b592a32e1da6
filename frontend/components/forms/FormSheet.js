import { useApiForm } from "../../hooks/useApiForm";
import { Sheet } from "../Sheet";
import { Form } from "./Form";
import { SubmitBar } from "./SubmitBar";

/** A short form in a dialog, which closes once it has saved. */
export function FormSheet({ title, submitLabel = "Save", danger, onSaved, onClose, children, ...options }) {
	const form = useApiForm({
		...options,
		onSaved(result) {
			onClose();
			return onSaved?.(result);
		},
	});
	return (
		<Sheet title={title} onClose={onClose}>
			<Form form={form}>
				{children}
				<SubmitBar label={submitLabel} kind={danger ? "danger" : "primary"} />
			</Form>
		</Sheet>
	);
}
