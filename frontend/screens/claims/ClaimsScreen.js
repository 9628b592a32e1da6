import { dotted, formatMoney } from "@docktally/rules/format";
import { SECOND } from "@docktally/rules/units";
import { useIsFocused } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { FilterBar } from "../../components/lists/FilterBar";
import { RecordList } from "../../components/lists/RecordList";
import { Screen } from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { useApi, usePages } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { api } from "../../services/api";
import { Ageing } from "./Ageing";
import { CLAIM_ROWS, READY_ROWS } from "./claimRows";

// A busy fleet changes a load every second, so these lists go by the clock and not by the socket.
const REFRESH_MS = 15 * SECOND;

const VIEWS = [
	[
		"ready",
		"Ready",
		"Nothing to claim",
		"A load with detention shows here once it is completed or cancelled.",
	],
	["draft", "Drafts", "No drafts", "Open a load under Ready to draft its claim."],
	[
		"unpaid",
		"Unpaid",
		"Nothing is owed",
		"A claim that you send stays here until it is paid or written off.",
	],
	["disputed", "Disputed", "No disputes", "If a broker refuses a claim, open it and mark it disputed."],
	["paid", "Paid", "No paid claims yet", "When a broker pays, open the claim and record the payment."],
	["all", "All", "No claims yet", "Open a load under Ready to make your first claim."],
].map(([value, label, title, message]) => ({
	value,
	label,
	empty: { icon: "receipt-outline", title, message },
}));

const NO_MATCH = {
	icon: "search-outline",
	title: "No match",
	message: "Look under All, or search for a claim number, load or customer.",
};

function ExportButton({ filter }) {
	const name = { [useIsWide() ? "label" : "aria-label"]: "Export CSV" };
	const { run, busy } = useAction(() => {
		const params = { ...filter, utcOffsetMinutes: -new Date().getTimezoneOffset() };
		return api.download("/exports/claims.csv", "claims.csv", { params });
	});
	return <Button icon="download-outline" {...name} busy={busy} onPress={run} />;
}

export function ClaimsScreen({ navigation, route: { params = {} } }) {
	const view = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
	const ready = view.value === "ready";
	const { q, age } = params;
	const filter = { q, age, status: ready || view.value === "all" ? undefined : view.value };
	const path = ready ? "/claims/ready" : "/claims";

	const whileShown = { enabled: useIsFocused(), refetchInterval: REFRESH_MS };
	// Loads can't stand in for claims while those are fetched.
	const placeholderData = (pages, last) => (last?.queryKey[0] === path ? pages : undefined);
	const rows = usePages(path, filter, { ...whileShown, placeholderData });
	const totals = useApi("/claims/totals", undefined, whileShown);
	const { unclaimed, unpaid, ageing } = totals.data ?? {};
	const drafting = useOpenClaim();

	function open({ id }) {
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
				options={VIEWS}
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
				empty={q || age ? NO_MATCH : view.empty}
				onOpen={open}
			/>
		</Screen>
	);
}
