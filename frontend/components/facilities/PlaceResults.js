import { isLink } from "@docktally/rules/coordinates";
import { keepPreviousData } from "@tanstack/react-query";
import { useApi } from "../../hooks/useApi";
import { ItemRow } from "../ItemRow";
import { Stack } from "../Layout";
import { Loaded } from "../Loaded";
import { CreditLink } from "../map/CreditLink";

const SOURCES = {
	coordinates: { icon: "locate-outline", detail: "Put the pin here" },
	facility: { icon: "business-outline", detail: "One of your facilities" },
	address: { icon: "location-outline", detail: "Street address" },
	town: { icon: "map-outline", detail: "Approximate: you place the pin" },
};

export const TownCredit = () => (
	<CreditLink label="Towns and ZIPs: GeoNames, CC BY 4.0" url="https://www.geonames.org" />
);

const advice = q =>
	isLink(q)
		? "This link holds no coordinates. Open it, then copy the full address or the coordinates."
		: "Add the town and state or the ZIP code, or paste coordinates or a map link.";

/** The places that a search for `q` finds. */
export const PlaceResults = ({ q, onPick }) => (
	<Loaded query={useApi("/geocode", { q }, { placeholderData: keepPreviousData })} cards={1}>
		{places => (
			<Stack gap={8} role="group" aria-label="Places found" aria-live="polite">
				{places.map((place, index) => (
					<ItemRow
						key={index}
						{...SOURCES[place.source]}
						tone={place.approximate ? "amber" : "blue"}
						title={place.label}
						onPress={() => onPick(place)}
					/>
				))}
				{places.length === 0 && <ItemRow icon="search-outline" title="No match" detail={advice(q)} />}
				{places.some(place => place.source === "town") && <TownCredit />}
			</Stack>
		)}
	</Loaded>
);
