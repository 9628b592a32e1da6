import { useFormState } from "react-hook-form";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { useSubmit } from "./Form";

/** A form's submit button, below the form's error message. */
export function SubmitBar(button) {
	const { errors, isSubmitting } = useFormState();
	const submit = useSubmit();
	const errorMessage = errors.root?.server?.message ?? "Some details need correcting.";
	return (
		<>
			{Object.keys(errors).length > 0 && <Banner tone="red" message={errorMessage} />}
			<Button kind="primary" busy={isSubmitting} onPress={submit} {...button} />
		</>
	);
}
