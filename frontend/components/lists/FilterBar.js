import { StyleSheet } from "react-native";
import { FilterChips } from "../FilterChips";
import { SearchBox } from "../forms/SearchBox";
import { Row } from "../Layout";

/** A SearchBox beside FilterChips. `search` holds the SearchBox props; the rest go to FilterChips. */
export const FilterBar = ({ search, ...chipProps }) => (
	<Row wrap>
		<SearchBox style={styles.search} {...search} />
		<FilterChips {...chipProps} />
	</Row>
);

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 240 } });
