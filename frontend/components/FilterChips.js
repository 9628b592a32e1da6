import { ScrollView, StyleSheet } from "react-native";
import { Chips } from "./Chips";

/** Chips on one line that scrolls, so that a phone keeps its height for the list below. */
export const FilterChips = props => (
	<ScrollView
		horizontal
		keyboardShouldPersistTaps="handled"
		showsHorizontalScrollIndicator={false}
		style={styles.line}
	>
		<Chips wrap={false} {...props} />
	</ScrollView>
);

const styles = StyleSheet.create({ line: { flexGrow: 0 } });
