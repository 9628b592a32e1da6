import { useState } from "react";
import { Button } from "../../components/Button";
import { CodeField, NewPasswordField, OwnEmailField } from "../../components/forms/AccountFields";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { useApiForm } from "../../hooks/useApiForm";
import { api } from "../../services/api";
import { requestSession } from "../../services/session";
import { sessionStore } from "../../stores/sessionStore";
import { AuthFrame } from "./AuthFrame";

const ASK = {
	subtitle: "We'll e-mail you a code.",
	submitLabel: "Send code",
	otherStep: "I already have a code",
};
const CHOOSE = {
	subtitle: "If this address has an account, a code is on its way. It works for an hour.",
	submitLabel: "Set password",
	otherStep: "Ask for another code",
};

export function ResetPasswordScreen({ navigation }) {
	const [hasCode, setHasCode] = useState(false);
	const { subtitle, submitLabel, otherStep } = hasCode ? CHOOSE : ASK;
	const form = useApiForm({
		defaultValues: { email: "", code: "", password: "" },
		...(hasCode
			? {
					save: values => requestSession("/auth/reset", values),
					success: "Password changed",
					onSaved: sessionStore.update,
				}
			: { save: ({ email }) => api.post("/auth/forgot", { email }), onSaved: () => setHasCode(true) }),
	});
	return (
		<AuthFrame
			compact
			form={form}
			title="Reset password"
			subtitle={subtitle}
			footer={<Button kind="link" label="Back to sign in" onPress={() => navigation.popTo("SignIn")} />}
		>
			<OwnEmailField />
			{hasCode && <CodeField name="code" label="Code" />}
			{hasCode && <NewPasswordField />}
			<SubmitBar label={submitLabel} />
			<Button kind="link" label={otherStep} onPress={() => setHasCode(!hasCode)} />
		</AuthFrame>
	);
}
