import { Banner } from "../../components/Banner";
import { EmptyState } from "../../components/EmptyState";
import { Columns } from "../../components/Layout";
import { useIsWide } from "../../hooks/useIsWide";
import { ColumnsCard } from "./ColumnsCard";
import { ImportCounts } from "./ImportCounts";
import { IMPORT_KINDS } from "./importKinds";
import { PreviewRows } from "./PreviewRows";
import { QuestionsCard } from "./QuestionsCard";
import { RefusedRows } from "./RefusedRows";
import { TermsCard } from "./Terms";

const Notices = ({ kind, plan }) => (
	<>
		{plan.needsTerms && (
			<EmptyState
				icon="timer-outline"
				title="These loads need detention terms"
				message="The file has no detention rate. Set the terms once, and later imports start from them."
			/>
		)}
		{plan.created + plan.updated + plan.refused === 0 && (
			<EmptyState icon="checkmark-done-outline" title="Nothing new" message={IMPORT_KINDS[kind].unchanged} />
		)}
		{plan.columns
			.filter(column => column.overlooked)
			.map(({ heading, overlooked }) => (
				<Banner
					key={heading}
					message={`“${heading}” seems to hold ${overlooked}, but is not used. Check it under Columns.`}
				/>
			))}
	</>
);

/** A dry run's result. On a phone, what needs the dispatcher comes before the settings. */
export function ImportPlan({ kind, plan, onAnswer, onMap, onEditTerms, downloadRefused }) {
	const isWide = useIsWide();
	const columnsCard = <ColumnsCard kind={kind} plan={plan} onChange={onMap} />;
	if (plan.missing) {
		return (
			<>
				<Banner tone="red" message={`${plan.missing} Choose it below, or add it to the file.`} />
				{columnsCard}
			</>
		);
	}

	const refused = plan.refused - plan.pending;
	const prompts = (
		<>
			<Notices kind={kind} plan={plan} />
			<QuestionsCard plan={plan} onAnswer={onAnswer} />
		</>
	);
	const settings = (
		<>
			{kind === "loads" && <TermsCard policy={plan.policy} onEdit={onEditTerms} />}
			{columnsCard}
		</>
	);
	return (
		<>
			{plan.created + plan.updated + plan.unchanged + refused > 0 && (
				<ImportCounts result={{ ...plan, refused }} />
			)}
			{!isWide && prompts}
			<Columns aside={settings}>
				{isWide && prompts}
				{plan.faults.length > 0 && <RefusedRows faults={plan.faults} download={downloadRefused} />}
				<PreviewRows kind={kind} plan={plan} />
			</Columns>
		</>
	);
}
