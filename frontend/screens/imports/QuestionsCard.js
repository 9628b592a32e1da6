import { formatCount } from "@docktally/rules/format";
import { useState } from "react";
import { Card } from "../../components/Card";
import { Chips } from "../../components/Chips";
import { PickerSheet } from "../../components/forms/PickerSheet";
import { ItemRow } from "../../components/ItemRow";
import { Stack } from "../../components/Layout";
import { Text } from "../../components/Text";

const SEARCH = { value: "search", label: "Search…" };

const PICKERS = {
	driver: {
		title: "Driver",
		path: "/users",
		params: { role: "driver" },
		describe: ({ name, email }) => ({ title: name, detail: email }),
		emptyMessage: "No drivers yet. Invite one from Settings.",
	},
	customer: {
		title: "Customer",
		path: "/customers",
		describe: ({ name, email }) => ({ title: name, detail: email }),
		emptyMessage: "No customers yet.",
	},
	facility: {
		title: "Facility",
		path: "/facilities",
		describe: ({ name, address }) => ({ title: name, detail: address }),
		emptyMessage: "No facilities yet. Add the address to the file.",
	},
};

/** The matches that are in doubt. Their rows stay out until they are answered. */
export function QuestionsCard({ plan: { questions, openQuestions }, onAnswer }) {
	const [searching, setSearching] = useState();
	if (!questions.length) return null;
	const waiting = openQuestions - questions.filter(question => !question.answer).length;

	function answer({ key }, value) {
		setSearching(undefined);
		onAnswer({ [key]: value });
	}

	return (
		<Card title={openQuestions ? `${formatCount(openQuestions, "question")} for you` : "Your answers"}>
			{questions.map(question => (
				<Stack key={question.key} gap={8}>
					<ItemRow
						icon={question.answer ? "checkmark" : "help"}
						tone={question.answer ? "green" : "amber"}
						title={question.prompt}
						detail={`From row ${question.row}`}
					/>
					<Chips
						label={question.prompt}
						options={PICKERS[question.kind] ? [...question.options, SEARCH] : question.options}
						value={question.answer}
						onChange={value => (value === SEARCH.value ? setSearching(question) : answer(question, value))}
					/>
				</Stack>
			))}
			{waiting > 0 && (
				<Text tone="muted">{formatCount(waiting, "more question")} will show as you answer these.</Text>
			)}
			{searching && (
				<PickerSheet
					{...PICKERS[searching.kind]}
					onPick={({ id }) => answer(searching, id)}
					onClose={() => setSearching(undefined)}
				/>
			)}
		</Card>
	);
}
