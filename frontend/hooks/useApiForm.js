import { useQueryClient } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useToast } from "../context/ToastContext";

/**
 * A react-hook-form form with a `submit` that calls `save(values)`. The server holds each input's
 * rules, so its messages are put beside their fields.
 */
export function useApiForm({ defaultValues, save, success, onSaved }) {
	const form = useForm({ defaultValues });
	const { isSubmitting } = form.formState;
	const toast = useToast();
	const queryClient = useQueryClient();

	function showErrors({ message, fields = {} }) {
		for (const [name, fieldMessage] of Object.entries(fields)) form.setError(name, { message: fieldMessage });
		if (!Object.values(fields).includes(message)) form.setError("root.server", { message });
		const [firstName] = Object.keys(fields);
		if (firstName) form.setFocus(firstName);
	}

	const submit = form.handleSubmit(async values => {
		let result;
		try {
			result = await save(values);
		} catch (error) {
			return showErrors(error);
		}
		queryClient.invalidateQueries();
		if (success) toast(success);
		await onSaved?.(result);
	});

	return {
		...form,
		submit() {
			// Enter in an input bypasses the disabled button.
			if (isSubmitting) return;
			// A message on a field that no input owns would otherwise block every later try.
			form.clearErrors();
			return submit();
		},
	};
}

// `isDirty` alone also turns true when a field with no default merely appears.
export const hasChanges = ({ formState: { isDirty, dirtyFields } }) =>
	isDirty && Object.keys(dirtyFields).length > 0;
