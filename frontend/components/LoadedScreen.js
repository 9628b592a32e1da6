import { Loaded } from "./Loaded";
import { Screen } from "./Screen";

/** For a page whose header needs its record: a stand-by page until the query has data, then `children(data)`. */
export function LoadedScreen({ query, children, ...screen }) {
	if (query.data !== undefined && !query.error?.isFinal) return children(query.data);
	return (
		<Screen back {...screen}>
			<Loaded query={query} />
		</Screen>
	);
}
