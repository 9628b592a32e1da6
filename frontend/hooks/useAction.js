import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useConfirm } from "../context/ConfirmContext";
import { useToast } from "../context/ToastContext";

/**
 * A button's call to the server: `{run, busy}`. It asks first if given a `question`, shows the `success`
 * text or the failure as a toast, and refreshes what is on screen.
 */
export function useAction(call, { question, success, onDone } = {}) {
	const confirm = useConfirm();
	const toast = useToast();
	const queries = useQueryClient();
	const { mutate, isPending } = useMutation({
		mutationFn: input => call(input),
		onSuccess(result) {
			if (success) toast(success);
			onDone?.(result);
		},
		onError: error => toast(error.message, "red"),
		onSettled: () => void queries.invalidateQueries(),
	});
	return { busy: isPending, run: async input => (!question || (await confirm(question))) && mutate(input) };
}
