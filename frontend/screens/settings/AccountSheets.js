import { useWatch } from "react-hook-form";
import { FormSheet } from "../../components/forms/FormSheet";
import {
	CurrentPasswordField,
	NewPasswordField,
	OwnEmailField,
	OwnNameField,
} from "../../components/forms/AccountFields";
import { Text } from "../../components/Text";
import { api } from "../../services/api";
import { keepProfile } from "../../services/session";

const PasswordForNewEmail = ({ email }) =>
	useWatch({ name: "email" }) !== email && (
		<CurrentPasswordField hint="Needed to change your e-mail address." />
	);

export const ProfileSheet = ({ user: { name, email }, onClose }) => (
	<FormSheet
		title="Profile"
		defaultValues={{ name, email, currentPassword: "" }}
		save={values => api.patch("/me", values)}
		success="Profile saved"
		onSaved={keepProfile}
		onClose={onClose}
	>
		<OwnNameField />
		<OwnEmailField />
		<PasswordForNewEmail email={email} />
	</FormSheet>
);

export const PasswordSheet = ({ onClose }) => (
	<FormSheet
		title="Change password"
		defaultValues={{ currentPassword: "", password: "" }}
		save={values => api.post("/me/password", values)}
		success="Password changed"
		onClose={onClose}
	>
		<Text tone="muted">This signs you out on your other devices.</Text>
		<CurrentPasswordField />
		<NewPasswordField />
	</FormSheet>
);
