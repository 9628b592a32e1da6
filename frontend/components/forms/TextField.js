import { useState } from "react";
import { useController } from "react-hook-form";
import { Platform } from "react-native";
import { IconButton } from "../Button";
import { Field } from "./Field";
import { useSubmit } from "./Form";
import { Input } from "./Input";

export function TextField({ name, label, hint, grow, ...input }) {
	const submit = useSubmit();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ name });
	return (
		<Field label={label} hint={hint} error={error} grow={grow}>
			<Input
				ref={ref}
				label={label}
				value={value ?? ""}
				invalid={Boolean(error)}
				onChangeText={onChange}
				onBlur={onBlur}
				// On a phone, Return only puts the keyboard away.
				onSubmitEditing={Platform.OS === "web" ? submit : undefined}
				{...input}
			/>
		</Field>
	);
}

export const EmailField = props => (
	<TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

export function PasswordField(props) {
	const [shown, setShown] = useState(false);
	const toggle = (
		<IconButton
			icon={shown ? "eye-off-outline" : "eye-outline"}
			label={shown ? "Hide" : "Show"}
			tone="muted"
			onPress={() => setShown(!shown)}
		/>
	);
	return (
		<TextField
			secureTextEntry={!shown}
			autoCapitalize="none"
			autoCorrect={false}
			trailing={toggle}
			{...props}
		/>
	);
}
