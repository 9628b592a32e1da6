import { dotted } from "@docktally/rules/format";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Loaded } from "../../components/Loaded";
import { Screen } from "../../components/Screen";
import { ImportBar } from "./ImportBar";
import { IMPORT_KINDS } from "./importKinds";
import { ImportPlan } from "./ImportPlan";
import { importRequests } from "./importRequests";
import { TermsSheet } from "./Terms";

/** What the file would do, asked of the server again after each choice. */
export function ImportPreview({ kind, file, onSaved, onStartOver }) {
	const requests = importRequests(kind, file);
	const [choices, setChoices] = useState({});
	const [editingTerms, setEditingTerms] = useState(false);
	const query = useQuery({
		queryKey: ["import", kind, file.chosenAt, choices],
		queryFn: ({ signal }) => requests.preview(choices, signal),
		placeholderData: keepPreviousData,
		// Each fetch uploads the file, so only a choice asks for one.
		staleTime: "static",
		gcTime: 0,
	});
	const mergeChoices = (name, changes) =>
		setChoices(previous => ({ ...previous, [name]: { ...previous[name], ...changes } }));
	const editTerms = () => setEditingTerms(true);

	const footer = query.data && (
		<ImportBar
			kind={kind}
			plan={query.data}
			checking={query.isFetching}
			save={() => requests.save(choices)}
			onSaved={result => onSaved({ result, choices })}
			onNeedTerms={editTerms}
		/>
	);

	const renderPlan = plan => (
		<ImportPlan
			kind={kind}
			plan={plan}
			onAnswer={answers => mergeChoices("answers", answers)}
			onMap={mapping => mergeChoices("mapping", mapping)}
			onEditTerms={editTerms}
			downloadRefused={() => requests.downloadRefused(choices)}
		/>
	);

	return (
		<Screen
			back
			title={IMPORT_KINDS[kind].title}
			subtitle={dotted(file.name, query.data?.sheet && `Sheet “${query.data.sheet}” only`)}
			actions={<Button label="Start over" onPress={onStartOver} />}
			footer={footer}
		>
			{query.error?.isFinal ? (
				<EmptyState
					icon="document-outline"
					tone="red"
					title="This file can't be imported"
					message={query.error.message}
					action={{ label: "Choose another", onPress: onStartOver }}
				/>
			) : (
				<Loaded query={query}>{renderPlan}</Loaded>
			)}
			{editingTerms && (
				<TermsSheet
					policy={query.data?.policy}
					check={policy => requests.preview({ ...choices, policy })}
					onChosen={policy => setChoices({ ...choices, policy })}
					onClose={() => setEditingTerms(false)}
				/>
			)}
		</Screen>
	);
}
