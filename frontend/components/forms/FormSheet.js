import { useState } from "react";
import { hasChanges, useApiForm } from "../../hooks/useApiForm";
import { Banner } from "../Banner";
import { Sheet } from "../Sheet";
import { Form } from "./Form";
import { SubmitBar } from "./SubmitBar";

/** A short form in a dialog, which closes once it has saved and asks before dropping changes. */
export function FormSheet({ title, submitLabel = "Save", danger, onSaved, onClose, children, ...options }) {
	const form = useApiForm({
		...options,
		onSaved(result) {
			onClose();
			return onSaved?.(result);
		},
	});
	const [asking, setAsking] = useState(false);
	const changed = hasChanges(form);
	return (
		<Sheet title={title} onClose={changed && !asking ? () => setAsking(true) : onClose}>
			{asking && (
				<Banner
					message="What you entered here has not been saved."
					action={{ label: "Discard", onPress: onClose }}
				/>
			)}
			<Form form={form}>
				{children}
				<SubmitBar label={submitLabel} kind={danger ? "danger" : "primary"} />
			</Form>
		</Sheet>
	);
}
