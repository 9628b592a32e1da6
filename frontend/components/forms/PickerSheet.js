import { useEffect, useEffectEvent, useState } from "react";
import { usePages } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";
import { Button } from "../Button";
import { ItemRow } from "../ItemRow";
import { Row } from "../Layout";
import { Loaded } from "../Loaded";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { useFormSheet } from "./FormSheet";
import { SearchBox } from "./SearchBox";

function RecordSearch({ path, params, describe, emptyMessage, onPick }) {
	const [q, setQ] = useState();
	const [submittedText, setSubmittedText] = useState(null);
	const query = usePages(path, { ...params, q, limit: 20 });

	// Enter can precede the response, so the pick waits for the results of the submitted text.
	const isSubmitted = q === submittedText && !query.isPlaceholderData;
	const onlyMatch = isSubmitted && query.data?.length === 1 ? query.data[0] : null;
	const pickRecord = useEffectEvent(onPick);
	useEffect(() => {
		if (onlyMatch) pickRecord(onlyMatch);
	}, [onlyMatch]);

	return (
		<>
			<SearchBox
				// On a phone the keyboard would cover the list.
				autoFocus={useIsWide()}
				label="Search"
				onSearch={setQ}
				onSubmitEditing={({ nativeEvent }) => setSubmittedText(nativeEvent.text.trim())}
			/>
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
		</>
	);
}

/**
 * Searches the list at `path` and calls `onPick(item)`. `describe(item)` returns an ItemRow's props.
 * `noneLabel` adds a button that picks null. `creationForm` (FormSheet props) adds one that creates a record.
 */
export function PickerSheet({ title, noneLabel, creationForm, onPick, onClose, ...search }) {
	const [isCreating, setIsCreating] = useState(false);
	const creationSheet = useFormSheet({ ...creationForm, onSaved: onPick, onClose });

	// Both views share one Modal: iOS freezes when two nested modals are dismissed together.
	if (isCreating) return <Sheet {...creationSheet} />;

	const footer = (noneLabel || creationForm) && (
		<Row wrap gap={8}>
			{noneLabel && <Button grow label={noneLabel} onPress={() => onPick(null)} />}
			{creationForm && (
				<Button grow icon="add" label={creationForm.title} onPress={() => setIsCreating(true)} />
			)}
		</Row>
	);
	return (
		<Sheet title={title} footer={footer} onClose={onClose}>
			<RecordSearch {...search} onPick={onPick} />
		</Sheet>
	);
}
