import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../../context/ConfirmContext";
import { hasChanges, useApiForm } from "../../hooks/useApiForm";
import { useAskBeforeClosing } from "../../hooks/useAskBeforeClosing";
import { Screen } from "../Screen";
import { Form } from "./Form";
import { SubmitBar } from "./SubmitBar";

const DISCARD = {
	title: "Discard your changes?",
	message: "What you entered here has not been saved.",
	yes: "Discard",
	no: "Keep editing",
	danger: true,
};

/** The frame of every editor: it saves, shows errors, goes back when done, and asks before dropping changes. */
export function EditorScreen({
	defaultValues,
	save,
	success,
	onSaved,
	submitLabel = "Save",
	children,
	...screen
}) {
	const navigation = useNavigation();
	const confirm = useConfirm();
	const saved = useRef(false);
	const form = useApiForm({
		defaultValues,
		save,
		success,
		onSaved(result) {
			saved.current = true;
			return onSaved ? onSaved(result) : navigation.goBack();
		},
	});
	const changed = hasChanges(form);

	useAskBeforeClosing(changed);
	usePreventRemove(changed, async ({ data }) => {
		if (saved.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
	});

	return (
		<Form form={form}>
			<Screen back narrow footer={<SubmitBar label={submitLabel} />} {...screen}>
				{children}
			</Screen>
		</Form>
	);
}
