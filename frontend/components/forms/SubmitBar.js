import { useFormContext } from "react-hook-form";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { useSubmit } from "./Form";

/** A form's main button, under the reason why its last try failed. */
export function SubmitBar(button) {
	const { formState } = useFormContext();
	const submit = useSubmit();
	const failure = formState.errors.root?.server?.message;
	return (
		<>
			{failure && <Banner tone="red" message={failure} />}
			<Button kind="primary" busy={formState.isSubmitting} onPress={submit} {...button} />
		</>
	);
}
