import { dotted, formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";

const MAIL = {
	queued: { tone: "muted", state: "on its way" },
	sent: { tone: "blue", state: "mailed" },
	failed: { tone: "red", state: "not mailed" },
};

const describeMail = (label, { mailStatus, recipient, copiedTo }) => ({
	icon: "mail-outline",
	tone: MAIL[mailStatus].tone,
	title: `${label} ${MAIL[mailStatus].state} to ${recipient}${copiedTo ? `, with a copy to ${copiedTo}` : ""}`,
});

const describePayment = ({ cents, at }) =>
	cents > 0
		? {
				icon: "cash-outline",
				tone: "green",
				title: `${formatMoney(cents)} paid on ${formatLocal(at, undefined, "date")}`,
			}
		: { icon: "arrow-undo-outline", title: `Payment of ${formatMoney(-cents)} undone` };

const ENTRIES = {
	drafted: () => ({ icon: "receipt-outline", title: "Drafted" }),
	corrected: () => ({ icon: "create-outline", tone: "amber", title: "Corrected" }),
	photoAsked: () => ({ icon: "camera-outline", title: "Asked the driver for paperwork" }),
	sent: entry => describeMail("Claim", entry),
	followUp: entry => describeMail("Follow-up", entry),
	markedSent: () => ({ icon: "cloud-upload-outline", tone: "blue", title: "Marked sent" }),
	approved: () => ({ icon: "checkmark-circle-outline", tone: "green", title: "Approved" }),
	disputed: () => ({ icon: "alert-circle-outline", tone: "red", title: "Disputed" }),
	payment: describePayment,
	writtenOff: () => ({ icon: "remove-circle-outline", title: "Written off" }),
	void: () => ({ icon: "close-circle-outline", title: "Voided" }),
};

/** What has happened to a claim, latest first, each with who and when. */
export const LedgerCard = ({ claim }) => (
	<Card title="History" role="group" aria-label="History">
		{[...claim.entries].reverse().map(entry => (
			<ItemRow
				key={entry.id}
				{...ENTRIES[entry.kind](entry)}
				detail={[entry.note, dotted(entry.user.name, formatLocal(entry.enteredAt))]
					.filter(Boolean)
					.join("\n")}
			/>
		))}
	</Card>
);
