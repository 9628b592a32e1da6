import { isDraft } from "@docktally/rules/claimLedger";
import { claimedLoad } from "@docktally/rules/corrections";
import { dotted } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { useState } from "react";
import { Paperwork } from "../../components/documents/Paperwork";
import { Columns, Row } from "../../components/Layout";
import { LoadedScreen } from "../../components/LoadedScreen";
import { Screen } from "../../components/Screen";
import { useApi } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";
import { useLoadChanges } from "../../hooks/useLoadChanges";
import { AmountCard } from "./AmountCard";
import { BillingCard } from "./BillingCard";
import { ChecksCard } from "./ChecksCard";
import { ClaimPill } from "./ClaimPill";
import { ClaimStop } from "./ClaimStop";
import { LedgerCard } from "./LedgerCard";
import { MainActions } from "./MainActions";
import { MovesCard } from "./MovesCard";
import { FailedMail } from "./SendSheet";
import { TermsCard } from "./TermsCard";

function ClaimDetail({ claim, onRefresh }) {
	const wide = useIsWide();
	const load = claimedLoad(claim);
	// Owned here, because the cards remount when the width or the status changes, which would close a form.
	const [sheet, setSheet] = useState(null);
	const openSheet = (Component, props) => setSheet({ Component, props });
	const actions = <MainActions claim={claim} grow={!wide} onOpen={openSheet} />;
	const checksCard = <ChecksCard claim={claim} />;
	const movesCard = <MovesCard claim={claim} onOpen={openSheet} />;
	const [primaryCard, secondaryCard] = isDraft(claim) ? [checksCard, movesCard] : [movesCard, checksCard];
	const aside = (
		<>
			<AmountCard claim={claim} />
			{primaryCard}
			{wide && secondaryCard}
		</>
	);
	return (
		<Screen
			back
			title={`Claim ${claim.number}`}
			subtitle={dotted(load.reference, claim.customer?.name, laneLabel(load))}
			badge={<ClaimPill claim={claim} />}
			actions={wide && actions}
			footer={!wide && <Row gap={8}>{actions}</Row>}
			onRefresh={onRefresh}
		>
			{claim.mailFailed && <FailedMail claim={claim} onOpen={openSheet} />}
			<Columns aside={aside}>
				{!isDraft(claim) && <LedgerCard claim={claim} />}
				{load.stops.map(stop => (
					<ClaimStop key={stop.id} claim={claim} load={load} stop={stop} />
				))}
				{/* A void claim's photos can be withdrawn, so only its PDF is sure to have them. */}
				{claim.status !== "void" && <Paperwork load={load} frozen={!isDraft(claim)} />}
				<TermsCard claim={claim} policy={load.policy} />
				<BillingCard claim={claim} />
				{!wide && secondaryCard}
				{isDraft(claim) && <LedgerCard claim={claim} />}
			</Columns>
			{sheet && <sheet.Component claim={claim} {...sheet.props} onClose={() => setSheet(null)} />}
		</Screen>
	);
}

export function ClaimScreen({ route: { params } }) {
	const query = useApi(`/claims/${params.claimId}`);
	useLoadChanges(ids => (!ids || ids.includes(query.data?.loadId)) && query.refetch());
	return (
		<LoadedScreen title="Claim" query={query}>
			{claim => <ClaimDetail claim={claim} onRefresh={query.refetch} />}
		</LoadedScreen>
	);
}
