import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { Stack } from "./Layout";
import { ScreenHeader } from "./ScreenHeader";

/**
 * A page: a header (`title, subtitle, back, badge, actions`), a body that scrolls, and a `footer` that stays.
 * `fixed` leaves scrolling to a list inside. `narrow` keeps a form or a driver's page readable at a desk.
 */
export function Screen({ footer, fixed, narrow, onRefresh, children, ...header }) {
	const { top, bottom, left, right } = useSafeAreaInsets();
	const wide = useIsWide();
	const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
	const refreshControl = usePullToRefresh(onRefresh);
	const column = [styles.column, { maxWidth: narrow ? 720 : 1400, paddingHorizontal: wide ? 30 : 16 }];
	const page = {
		backgroundColor: useColors().page,
		paddingTop: top + (wide ? 22 : 12),
		paddingLeft: left,
		paddingRight: right,
	};

	return (
		<KeyboardAvoidingView behavior="padding" role="main" style={[styles.page, page]}>
			<View style={column}>
				<ScreenHeader {...header} />
			</View>
			{fixed ? (
				<Stack grow style={column}>
					{children}
				</Stack>
			) : (
				<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
					<Stack style={[column, styles.body]}>{children}</Stack>
				</ScrollView>
			)}
			{footer && (
				<Stack gap={10} style={[column, styles.footer]}>
					{footer}
				</Stack>
			)}
			{!aboveTabs && <View style={{ height: bottom }} />}
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1 },
	column: { width: "100%", alignSelf: "center" },
	body: { paddingTop: 2, paddingBottom: 24 },
	footer: { paddingTop: 10, paddingBottom: 14 },
});
