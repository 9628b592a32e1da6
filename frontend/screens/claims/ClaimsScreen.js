import { dotted, formatMoney } from "@docktally/rules/format";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Chips } from "../../components/Chips";
import { SearchBox } from "../../components/forms/SearchBox";
import { Row } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { Screen } from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { useApi, usePages } from "../../hooks/useApi";
import { useLoadChanges } from "../../hooks/useLoadChanges";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { api } from "../../services/api";
import { Ageing } from "./Ageing";
import { CLAIM_ROWS, READY_ROWS } from "./claimRows";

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

const NO_MATCH = { icon: "search", title: "No match", message: "Try other words, or look under All." };

function ExportButton({ filter }) {
	const { run, busy } = useAction(() => {
		const params = { ...filter, utcOffsetMinutes: -new Date().getTimezoneOffset() };
		return api.download("/exports/claims.csv", "claims.csv", { params });
	});
	return <Button icon="download-outline" label="Export CSV" busy={busy} onPress={run} />;
}

export function ClaimsScreen({ navigation, route: { params } }) {
	const view = VIEWS.find(({ value }) => value === params?.view) ?? VIEWS[0];
	const ready = view.value === "ready";
	const age = view.value === "unpaid" ? params.age : undefined;
	const [q, setQ] = useState();
	const filter = { q, age, status: ready || view.value === "all" ? undefined : view.value };
	const path = ready ? "/claims/ready" : "/claims";

	const enabled = useIsFocused();
	// Loads can't stand in for claims while those are fetched.
	const placeholderData = (pages, last) => (last?.queryKey[0] === path ? pages : undefined);
	const rows = usePages(path, filter, { enabled, placeholderData });
	const totals = useApi("/claims/totals", undefined, { enabled });
	const refetch = () => Promise.all([rows.refetch(), totals.refetch()]);
	useLoadChanges(() => enabled && refetch());
	const opening = useOpenClaim();
	const { unclaimed, unpaid, ageing } = totals.data ?? {};

	const header = (
		<>
			<Row wrap spread>
				<Chips
					label="Show"
					options={VIEWS}
					value={view.value}
					onChange={value => navigation.setParams({ view: value, age: undefined })}
				/>
				<SearchBox label="Search claims" onSearch={setQ} style={styles.search} />
			</Row>
			{ageing && view.value === "unpaid" && (
				<Ageing bands={ageing} chosen={age} onChoose={band => navigation.setParams({ age: band })} />
			)}
		</>
	);
	return (
		<Screen
			fixed
			title="Claims"
			subtitle={
				unpaid && dotted(`${formatMoney(unclaimed.cents)} ready`, `${formatMoney(unpaid.cents)} unpaid`)
			}
			actions={!ready && <ExportButton filter={filter} />}
		>
			<RecordList
				{...(ready ? READY_ROWS : CLAIM_ROWS)}
				query={{ ...rows, refetch }}
				header={header}
				empty={q || age ? NO_MATCH : view.empty}
				onOpen={({ id }) =>
					ready ? opening.busy || opening.run(id) : navigation.navigate("Claim", { claimId: id })
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 260 } });
