import { allowsMove, isDraft } from "@docktally/rules/claimLedger";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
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

/** Moves a claim to this status, with a note. There is no button where it can't go there. */
export function StatusButton({ claim, status }) {
	const [open, setOpen] = useState(false);
	const [label, command, meaning] = WORDS[status === "void" && isDraft(claim) ? "discard" : status];
	return (
		<>
			{allowsMove(claim, status) && (
				<Button grow label={label} style={styles.half} onPress={() => setOpen(true)} />
			)}
			{open && (
				<ClaimSheet
					claim={claim}
					action="status"
					title={`${command}?`}
					submitLabel={command}
					danger={status === "void" || status === "writtenOff"}
					defaultValues={{ status }}
					success="Claim updated"
					onClose={() => setOpen(false)}
				>
					<Text tone="muted">{meaning}</Text>
					<TextField multiline name="note" label="Note" hint="Optional. Only your company sees it." />
				</ClaimSheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({ half: { flexBasis: "40%" } });
