import { ScrollView, StyleSheet } from "react-native";
import { Chips } from "../Chips";
import { SearchBox } from "../forms/SearchBox";
import { Row } from "../Layout";

/** A list's SearchBox, given `search`, beside one line of Chips that scrolls sideways on a phone. */
export const FilterBar = ({ search, ...chips }) => (
	<Row wrap>
		<SearchBox style={styles.search} {...search} />
		<ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chips}>
			<Chips {...chips} />
		</ScrollView>
	</Row>
);

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 240 }, chips: { flexGrow: 0 } });
