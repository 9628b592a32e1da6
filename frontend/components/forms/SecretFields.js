import { PASSWORD_LENGTH } from "@docktally/rules/limits";
import { PasswordField, TextField } from "./TextField";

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
