import { useEffect, useEffectEvent, useState } from "react";
import { Input } from "./Input";

const PAUSE_MS = 200;

/** Calls `onSearch(words)` once typing pauses, with undefined for an empty box. It follows `words`. */
export function SearchBox({ label, words = "", onSearch, ...props }) {
	const [text, setText] = useState(words);
	const [followed, setFollowed] = useState(words);
	if (words !== followed) {
		setFollowed(words);
		if (words !== text.trim()) setText(words);
	}
	const search = useEffectEvent(onSearch);
	useEffect(() => {
		const timer = setTimeout(() => search(text.trim() || undefined), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [text]);
	return (
		<Input
			icon="search"
			label={label}
			placeholder={label}
			inputMode="search"
			autoCorrect={false}
			value={text}
			onChangeText={setText}
			{...props}
		/>
	);
}
