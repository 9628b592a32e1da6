import { StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";

/** Says why there is nothing to show and what to do. `action` is a Button's props. */
export const EmptyState = ({ icon, tone = "blue", title, message, action }) => (
	<Stack align="center" gap={10} style={[styles.frame, { borderColor: useColors().outline }]}>
		<IconTile name={icon} tone={tone} />
		<Text variant="heading" align="center">
			{title}
		</Text>
		<Text tone="muted" align="center" style={styles.message}>
			{message}
		</Text>
		{action && <Button {...action} />}
	</Stack>
);

export function ErrorState({ error, onRetry }) {
	if (error.status === 404) {
		return (
			<EmptyState
				icon="search-outline"
				title="Not found"
				message={`${error.message} Go back and choose another.`}
			/>
		);
	}
	return (
		<EmptyState
			icon={error.status ? "alert-circle-outline" : "cloud-offline-outline"}
			tone="red"
			title="This didn't load"
			message={error.message}
			action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
		/>
	);
}

const styles = StyleSheet.create({
	frame: {
		borderWidth: 1,
		borderStyle: "dashed",
		borderRadius: 20,
		paddingHorizontal: 20,
		paddingVertical: 28,
	},
	message: { maxWidth: 420 },
});
