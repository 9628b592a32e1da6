import { useState } from "react";
import { usePages } from "../../hooks/useApi";
import { Button } from "../Button";
import { ItemRow } from "../ItemRow";
import { Loaded } from "../Loaded";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { SearchBox } from "./SearchBox";

/** Searches the list at `path` and calls `onPick(item)`. `describe(item)` gives `{title, detail}`. */
export function PickerSheet({ title, path, params, describe, emptyMessage, onPick, onClose, children }) {
	const [q, setQ] = useState();
	const query = usePages(path, { ...params, q, limit: 20 });

	// The list may still be that of earlier words.
	function pickOnlyMatch({ nativeEvent: { text } }) {
		if (text.trim() === q && !query.isPlaceholderData && query.data?.length === 1) onPick(query.data[0]);
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<SearchBox autoFocus label="Search" onSearch={setQ} onSubmitEditing={pickOnlyMatch} />
			<Loaded query={query} cards={2}>
				{items =>
					items.length ? (
						items.map(item => <ItemRow key={item.id} {...describe(item)} onPress={() => onPick(item)} />)
					) : (
						<Text tone="muted">{q ? "No match" : emptyMessage}</Text>
					)
				}
			</Loaded>
			{query.hasNextPage && (
				<Button kind="link" label="Show more" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
			)}
			{children}
		</Sheet>
	);
}
