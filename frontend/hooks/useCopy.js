import { setStringAsync } from "expo-clipboard";
import { useToast } from "../context/ToastContext";

/** `copy(text, success)` puts text on the clipboard and says whether it could. */
export function useCopy() {
	const toast = useToast();
	return async (text, success) =>
		(await setStringAsync(text)) ? toast(success) : toast("Couldn't copy. Select the text instead.", "red");
}
