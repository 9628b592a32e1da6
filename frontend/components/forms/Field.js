import { Stack } from "../Layout";
import { Text } from "../Text";

export const FieldError = ({ error }) =>
	error?.message ? (
		<Text variant="smallStrong" tone="red" role="alert">
			{error.message}
		</Text>
	) : null;

/** A label above a control, and its error or else its hint below. `grow` shares a wrapping Row. */
export const Field = ({ label, hint, error, grow, children }) => (
	<Stack gap={6} style={grow && { flexGrow: 1, flexShrink: 1, flexBasis: 130 }}>
		<Text variant="smallStrong" tone="muted">
			{label}
		</Text>
		{children}
		<FieldError error={error} />
		{!error && Boolean(hint) && (
			<Text variant="small" tone="muted">
				{hint}
			</Text>
		)}
	</Stack>
);
