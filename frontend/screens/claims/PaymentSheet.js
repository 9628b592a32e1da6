import { balanceCents } from "@docktally/rules/claimLedger";
import { formatMoney } from "@docktally/rules/format";
import { toIso } from "@docktally/rules/units";
import { useState } from "react";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { MoneyField } from "../../components/forms/NumberField";
import { TextField } from "../../components/forms/TextField";
import { ClaimSheet } from "./ClaimSheet";

export function PaymentSheet({ claim, onClose }) {
	const [at] = useState(() => toIso(Date.now()));
	const cents = balanceCents(claim);
	return (
		<ClaimSheet
			claim={claim}
			action="payments"
			title="Record payment"
			submitLabel="Save payment"
			defaultValues={{ cents, at }}
			success="Payment recorded"
			onClose={onClose}
		>
			<MoneyField
				name="cents"
				label="Amount"
				hint={`${formatMoney(cents)} is owed. Enter less for a part payment.`}
			/>
			<DateTimeField name="at" label="Received" />
			<TextField name="note" label="Check number or note" placeholder="Optional" />
		</ClaimSheet>
	);
}
