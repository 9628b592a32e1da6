import { Card } from "../../components/Card";
import { Form } from "../../components/forms/Form";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { EmailField, PasswordField } from "../../components/forms/TextField";
import { Screen } from "../../components/Screen";
import { useApiForm } from "../../hooks/useApiForm";
import { api } from "../../services/api";
import { sessionStore } from "../../stores/sessionStore";

export function SignInScreen() {
	const form = useApiForm({
		defaultValues: { email: "", password: "" },
		save: values => api.post("/auth/signin", values),
		onSaved: sessionStore.update,
	});
	return (
		<Screen narrow title="Sign in">
			<Form form={form}>
				<Card>
					<EmailField name="email" label="E-mail" autoComplete="email" />
					<PasswordField name="password" label="Password" autoComplete="current-password" />
					<SubmitBar label="Sign in" />
				</Card>
			</Form>
		</Screen>
	);
}
