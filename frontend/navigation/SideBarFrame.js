import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { Row, Stack } from "../components/Layout";
import { Logo } from "../components/Logo";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";
import { openSection } from "./openSection";

function Section({ name, icon, current, onPress }) {
	const tone = current ? "blue" : "muted";
	const tint = useColors().tint("blue");
	return (
		<Tappable
			aria-current={current ? "page" : undefined}
			onPress={onPress}
			style={[styles.section, current && tint]}
		>
			<Icon name={`${icon}-outline`} tone={tone} />
			<Text variant="control" tone={tone}>
				{name}
			</Text>
		</Tappable>
	);
}

/** At desktop width, renders a side bar of the role's sections beside `children`. */
export function SideBarFrame({ screens, state, children }) {
	const { card, line } = useColors();
	const { top } = useSafeAreaInsets();
	const sections = Object.entries(screens).filter(([, screen]) => screen.icon);
	const isVisible = useIsWide() && sections.length > 0;
	const route = state.routes[state.index];
	const focused =
		route.name === "Home" ? (getFocusedRouteNameFromRoute(route) ?? sections[0][0]) : route.name;
	const current = screens[focused].section ?? focused;

	return (
		<View style={styles.frame}>
			{isVisible && (
				<Stack
					gap={0}
					role="navigation"
					style={[styles.bar, { backgroundColor: card, borderColor: line, paddingTop: top }]}
				>
					<Row style={styles.brand}>
						<Logo size={28} />
						<Text variant="heading">Docktally</Text>
					</Row>
					{sections.map(([name, { icon }]) => (
						<Section
							key={name}
							name={name}
							icon={icon}
							current={name === current}
							onPress={() => openSection(name)}
						/>
					))}
				</Stack>
			)}
			<View style={styles.content}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, flexDirection: "row" },
	bar: { width: 220, borderRightWidth: 1, paddingHorizontal: 12 },
	brand: { height: 84, paddingTop: 8, paddingHorizontal: 10 },
	section: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: 48,
		paddingHorizontal: 12,
		borderRadius: 12,
	},
	content: { flex: 1 },
});
