import { useQueryClient } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useToast } from "../context/ToastContext";

/**
 * A react-hook-form form with a `submit` that calls `save(values)`. The server holds each input's
 * rules, so its messages are put beside their fields.
 */
export function useApiForm({ defaultValues, save, success, onSaved }) {
	const form = useForm({ defaultValues });
	const toast = useToast();
	const queries = useQueryClient();

	const submit = form.handleSubmit(async values => {
		let result;
		try {
			result = await save(values);
		} catch ({ message, fields = {} }) {
			Object.entries(fields).forEach(([name, text], index) =>
				form.setError(name, { message: text }, { shouldFocus: index === 0 }),
			);
			const repeatsField = Object.values(fields).includes(message);
			return form.setError("root.server", {
				message: repeatsField ? "Some details need correcting." : message,
			});
		}
		queries.invalidateQueries();
		if (success) toast(success);
		await onSaved?.(result);
	});

	return {
		...form,
		submit() {
			// A message on a field that no input owns would otherwise block every later try.
			form.clearErrors();
			return submit();
		},
	};
}

// `isDirty` alone also turns true when a field with no default merely appears.
export const hasChanges = ({ formState: { isDirty, dirtyFields } }) =>
	isDirty && Object.keys(dirtyFields).length > 0;
