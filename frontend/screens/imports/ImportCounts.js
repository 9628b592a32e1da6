import { StatTile, StatTiles } from "../../components/StatTile";

const TILES = [
	{ count: "created", caption: "New", icon: "add-circle-outline", tone: "green" },
	{ count: "updated", caption: "Changed", icon: "create-outline", tone: "blue" },
	{ count: "unchanged", caption: "Unchanged", icon: "checkmark-done-outline", tone: "muted" },
	{ count: "refused", caption: "Refused", icon: "close-circle-outline", tone: "red" },
];

export const ImportCounts = ({ result }) => (
	<StatTiles role="group" aria-label="Counts">
		{TILES.map(({ count, tone, ...tile }) => (
			<StatTile
				key={count}
				tone={result[count] ? tone : "muted"}
				value={result[count].toLocaleString("en-US")}
				{...tile}
			/>
		))}
	</StatTiles>
);
