import { dotted, formatMoney } from "@docktally/rules/format";
import { SECOND } from "@docktally/rules/units";
import { useIsFocused } from "@react-navigation/native";
import { HeaderButton } from "../../components/HeaderButton";
import { FilterBar } from "../../components/lists/FilterBar";
import { RecordList } from "../../components/lists/RecordList";
import { Screen } from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { useApi, usePages } from "../../hooks/useApi";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { api } from "../../services/api";
import { Ageing } from "./Ageing";
import { CLAIM_ROWS, READY_ROWS } from "./claimRows";
import { CLAIM_VIEWS } from "./claimViews";

// A busy fleet changes a load every second, so these lists poll instead of following the socket.
const REFRESH_MS = 15 * SECOND;

const NO_MATCH = {
	icon: "search-outline",
	title: "No match",
	message: "Look under All, or search for a claim number, load or customer.",
};

function ExportButton({ filter }) {
	const { run, busy } = useAction(() => {
		const params = { ...filter, utcOffsetMinutes: -new Date().getTimezoneOffset() };
		return api.download("/exports/claims.csv", "claims.csv", { params });
	});
	return <HeaderButton icon="download-outline" label="Export CSV" busy={busy} onPress={run} />;
}

export function ClaimsScreen({ navigation, route: { params = {} } }) {
	const view = CLAIM_VIEWS.find(({ value }) => value === params.view) ?? CLAIM_VIEWS[0];
	const ready = view.value === "ready";
	const { q, age } = params;
	const filter = { q, age, status: view.status };
	const path = ready ? "/claims/ready" : "/claims";

	const polling = { enabled: useIsFocused(), refetchInterval: REFRESH_MS };
	// The two paths return different row shapes, so the previous rows are kept only for the same path.
	const placeholderData = (pages, last) => (last?.queryKey[0] === path ? pages : undefined);
	const rows = usePages(path, filter, { ...polling, placeholderData });
	const totals = useApi("/claims/totals", undefined, polling);
	const { unclaimed, unpaid, ageing } = totals.data ?? {};
	const drafting = useOpenClaim();

	function openRow({ id }) {
		if (!ready) navigation.navigate("Claim", { claimId: id });
		else if (!drafting.busy) drafting.run(id);
	}

	return (
		<Screen
			fixed
			title="Claims"
			subtitle={
				unpaid && dotted(`${formatMoney(unclaimed.cents)} ready`, `${formatMoney(unpaid.cents)} unpaid`)
			}
			actions={<ExportButton filter={ready ? {} : filter} />}
		>
			<FilterBar
				search={{
					label: "Search claims",
					words: q,
					onSearch: words => words !== q && navigation.setParams({ q: words }),
				}}
				label="Show"
				options={CLAIM_VIEWS}
				value={view.value}
				onChange={value => navigation.setParams({ view: value, age: undefined })}
			/>
			<RecordList
				key={path}
				{...(ready ? READY_ROWS : CLAIM_ROWS)}
				query={{ ...rows, refetch: () => Promise.all([rows.refetch(), totals.refetch()]) }}
				header={
					ageing &&
					view.value === "unpaid" && (
						<Ageing bands={ageing} chosen={age} onChoose={band => navigation.setParams({ age: band })} />
					)
				}
				empty={q || age ? NO_MATCH : { icon: "receipt-outline", ...view.empty }}
				onOpen={openRow}
			/>
		</Screen>
	);
}
