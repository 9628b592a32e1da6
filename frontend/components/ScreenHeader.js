import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useIsWide } from "../hooks/useIsWide";
import { IconButton } from "./Button";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

export function ScreenHeader({ title, subtitle, back, badge, actions }) {
	const navigation = useNavigation();
	const wide = useIsWide();
	return (
		<Row wrap={!wide} spread style={styles.header}>
			<Row gap={wide ? 10 : 6} style={styles.identity}>
				{back && (
					<IconButton
						icon="chevron-back"
						label="Back"
						size={24}
						style={styles.back}
						onPress={navigation.goBack}
					/>
				)}
				<Stack gap={1} style={[styles.names, !wide && styles.filling]}>
					<Row>
						<Text
							variant={back && !wide ? "heading" : "title"}
							role="heading"
							aria-level={1}
							numberOfLines={2}
						>
							{title}
						</Text>
						{wide && badge}
					</Row>
					{Boolean(subtitle) && (
						<Text variant="small" tone="muted" numberOfLines={2}>
							{subtitle}
						</Text>
					)}
				</Stack>
				{!wide && badge}
			</Row>
			{actions && (
				<Row wrap gap={8} style={!wide && styles.actions}>
					{actions}
				</Row>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	header: { paddingBottom: 10 },
	identity: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
	back: { marginLeft: -14, marginRight: -6 },
	names: { flexShrink: 1 },
	filling: { flexGrow: 1 },
	actions: { flexShrink: 1 },
});
