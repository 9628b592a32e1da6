import { isDraft } from "@docktally/rules/claimLedger";
import { TextField } from "../../components/forms/TextField";
import { Text } from "../../components/Text";
import { ClaimSheet } from "./ClaimSheet";

const WORDS = {
	approved: [
		"Approved",
		"Mark approved",
		"The broker has agreed to pay. It stays unpaid until the money comes.",
	],
	disputed: ["Disputed", "Mark disputed", "The broker refuses all or part of it. Note their reason."],
	writtenOff: ["Write off", "Write it off", "What is unpaid no longer counts as ready to claim or as owed."],
	void: [
		"Void",
		"Void the claim",
		"The load can then be claimed again, under a new number. The broker is not told.",
	],
	discard: ["Discard", "Discard the draft", "The load can be claimed again, under a new number."],
};

export function statusWords(claim, status) {
	const [label, command, meaning] = WORDS[status === "void" && isDraft(claim) ? "discard" : status];
	return { label, command, meaning };
}

/** Moves a claim to this status, with a note. */
export function StatusSheet({ claim, status, onClose }) {
	const { command, meaning } = statusWords(claim, status);
	return (
		<ClaimSheet
			claim={claim}
			action="status"
			title={`${command}?`}
			submitLabel={command}
			danger={status === "void" || status === "writtenOff"}
			defaultValues={{ status }}
			success="Claim updated"
			onClose={onClose}
		>
			<Text tone="muted">{meaning}</Text>
			<TextField multiline name="note" label="Note" hint="Optional. Only your company sees it." />
		</ClaimSheet>
	);
}
