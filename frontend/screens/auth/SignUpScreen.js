import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { optionsOf } from "../../components/Chips";
import { ChoiceField } from "../../components/forms/ChoiceField";
import {
	CodeField,
	NewPasswordField,
	OwnEmailField,
	OwnNameField,
} from "../../components/forms/AccountFields";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { TextField } from "../../components/forms/TextField";
import { useApiForm } from "../../hooks/useApiForm";
import { requestSession } from "../../services/session";
import { sessionStore } from "../../stores/sessionStore";
import { AuthFrame } from "./AuthFrame";

// Each way in is named for the field that it needs.
const WAYS_IN = optionsOf({ companyName: "Start one", inviteCode: "Join with a code" });

const CompanyField = () =>
	useWatch({ name: "wayIn" }) === "inviteCode" ? (
		<CodeField name="inviteCode" label="Invite code" hint="Your dispatcher gives you this." />
	) : (
		<TextField
			name="companyName"
			label="Company name"
			icon="business-outline"
			hint="You will be its dispatcher. Drivers join with a code."
			autoCapitalize="words"
		/>
	);

export function SignUpScreen({ navigation, route }) {
	const inviteCode = route.params?.code ?? "";
	const form = useApiForm({
		defaultValues: {
			wayIn: inviteCode ? "inviteCode" : "companyName",
			inviteCode,
			companyName: "",
			name: "",
			email: "",
			password: "",
		},
		save: ({ wayIn, name, email, password, ...company }) =>
			requestSession("/auth/signup", { name, email, password, [wayIn]: company[wayIn] }),
		onSaved: sessionStore.update,
	});
	return (
		<AuthFrame
			compact
			form={form}
			title="Sign up"
			subtitle="Start a company, or join yours."
			footer={
				<Button kind="link" label="I already have an account" onPress={() => navigation.popTo("SignIn")} />
			}
		>
			<ChoiceField name="wayIn" label="Company" options={WAYS_IN} />
			<CompanyField />
			<OwnNameField />
			<OwnEmailField />
			<NewPasswordField label="Password" />
			<SubmitBar label="Sign up" />
		</AuthFrame>
	);
}
