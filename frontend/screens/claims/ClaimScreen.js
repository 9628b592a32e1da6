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
	// Held here, so that a form outlives the rearranging of the cards when the width or the status changes.
	const [{ Sheet, props }, setOpened] = useState({});
	const acting = { claim, onOpen: (Sheet, props) => setOpened({ Sheet, props }) };
	const actions = <MainActions {...acting} grow={!wide} />;
	// A draft is there to be checked, and a sent claim to be chased.
	const [First, Later] = isDraft(claim) ? [ChecksCard, MovesCard] : [MovesCard, ChecksCard];
	const aside = (
		<>
			<AmountCard claim={claim} />
			<First {...acting} />
			{wide && <Later {...acting} />}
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
			{claim.mailFailed && <FailedMail {...acting} />}
			<Columns aside={aside}>
				{!isDraft(claim) && <LedgerCard claim={claim} />}
				{load.stops.map(stop => (
					<ClaimStop key={stop.id} claim={claim} load={load} stop={stop} />
				))}
				<Paperwork load={load} frozen={!isDraft(claim)} />
				<TermsCard claim={claim} policy={load.policy} />
				<BillingCard claim={claim} />
				{!wide && <Later {...acting} />}
				{isDraft(claim) && <LedgerCard claim={claim} />}
			</Columns>
			{Sheet && <Sheet claim={claim} {...props} onClose={() => setOpened({})} />}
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
