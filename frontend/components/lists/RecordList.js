import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { useIsWide } from "../../hooks/useIsWide";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Stack } from "../Layout";
import { Loaded, Skeleton } from "../Loaded";
import { TableHead, TableRow } from "./Table";

const idOf = item => item.id;
const NEW_ROWS_SHOW = { disabled: true };

/**
 * A list of any length, for a `fixed` Screen: a table of `columns` at a desk, and otherwise cards filled by
 * `renderCard(item)`. `empty` is an EmptyState's props. `header` and `footer` scroll with it.
 */
export function RecordList({ query, columns, renderCard, onOpen, empty, header, footer }) {
	const { card, line } = useColors();
	const asTable = useIsWide() && Boolean(columns) && query.data?.length > 0;
	const sheet = [styles.sheet, { backgroundColor: card, borderColor: line }];

	const renderItem = ({ item }) =>
		asTable ? (
			<View style={sheet}>
				<TableRow columns={columns} item={item} onOpen={onOpen} />
			</View>
		) : (
			<Card style={styles.card} onPress={onOpen && (() => onOpen(item))}>
				{renderCard(item)}
			</Card>
		);

	return (
		<FlashList
			data={query.data}
			keyExtractor={idOf}
			renderItem={renderItem}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={NEW_ROWS_SHOW}
			refreshControl={usePullToRefresh(query.refetch)}
			onEndReachedThreshold={2}
			onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
			ListHeaderComponent={
				<Stack>
					{header}
					<Loaded query={query}>{items => items.length === 0 && <EmptyState {...empty} />}</Loaded>
					<View style={asTable && [sheet, styles.top]}>{asTable && <TableHead columns={columns} />}</View>
				</Stack>
			}
			ListFooterComponent={
				<Stack style={styles.footer}>
					{asTable && <View style={[sheet, styles.bottom]} />}
					{query.isFetchingNextPage && <Skeleton cards={1} />}
					{footer}
				</Stack>
			}
		/>
	);
}

const styles = StyleSheet.create({
	card: { marginBottom: 12 },
	sheet: { borderLeftWidth: 1, borderRightWidth: 1 },
	top: { borderTopWidth: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
	bottom: { height: 20, borderBottomWidth: 1, borderBottomLeftRadius: 20, borderBottomRightRadius: 20 },
	footer: { paddingBottom: 24 },
});
