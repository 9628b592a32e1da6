import { Button } from "../../components/Button";
import { CurrentPasswordField, OwnEmailField } from "../../components/forms/AccountFields";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { useApiForm } from "../../hooks/useApiForm";
import { requestSession } from "../../services/session";
import { sessionStore } from "../../stores/sessionStore";
import { AuthFrame } from "./AuthFrame";

export function SignInScreen({ navigation, subtitle = "Welcome back." }) {
	const form = useApiForm({
		defaultValues: { email: "", password: "" },
		save: values => requestSession("/auth/signin", values),
		onSaved: sessionStore.update,
	});
	return (
		<AuthFrame
			form={form}
			title="Sign in"
			subtitle={subtitle}
			footer={<Button label="Create an account" onPress={() => navigation.navigate("SignUp")} />}
		>
			<OwnEmailField />
			<CurrentPasswordField
				name="password"
				label="Password"
				enterKeyHint="go"
				onSubmitEditing={form.submit}
			/>
			<SubmitBar label="Sign in" />
			<Button
				kind="link"
				label="Forgot your password?"
				onPress={() => navigation.navigate("ResetPassword")}
			/>
		</AuthFrame>
	);
}

export const SignInToDeleteScreen = props => (
	<SignInScreen {...props} subtitle="To delete your account, sign in first." />
);
