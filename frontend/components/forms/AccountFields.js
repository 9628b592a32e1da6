import { PASSWORD_LENGTH } from "@docktally/rules/limits";
import { EmailField, PasswordField, TextField } from "./TextField";

export const OwnNameField = () => (
	<TextField name="name" label="Your name" icon="person-outline" autoComplete="name" autoCapitalize="words" />
);

export const OwnEmailField = () => (
	<EmailField name="email" label="E-mail" icon="mail-outline" autoComplete="email" />
);

export const NewPasswordField = props => (
	<PasswordField
		name="password"
		label="New password"
		icon="lock-closed-outline"
		hint={`At least ${PASSWORD_LENGTH.min} characters.`}
		autoComplete="new-password"
		{...props}
	/>
);

export const CurrentPasswordField = props => (
	<PasswordField
		name="currentPassword"
		label="Current password"
		icon="lock-closed-outline"
		autoComplete="current-password"
		{...props}
	/>
);

export const CodeField = props => (
	<TextField
		icon="key-outline"
		autoCapitalize="characters"
		autoCorrect={false}
		autoComplete="one-time-code"
		{...props}
	/>
);
