import { isDraft } from "@docktally/rules/claimLedger";
import { dotted } from "@docktally/rules/format";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { BillingSheet } from "../../components/loads/BillingSheet";

/** Who is billed, for which load, and where they pay. A draft follows changes to any of them. */
export function BillingCard({ claim }) {
	const { load, company, customer, recipient } = claim;
	const navigation = useNavigation();
	const [editing, setEditing] = useState(false);
	const whileDraft = onPress => (isDraft(claim) ? onPress : undefined);
	return (
		<Card title="Billing">
			<ItemRow
				icon="briefcase-outline"
				title={customer?.name ?? "No customer"}
				detail={dotted(recipient, load.customerReference && `their load ${load.customerReference}`)}
				onPress={whileDraft(() => setEditing(true))}
			/>
			<ItemRow
				icon="wallet-outline"
				title="Pay to"
				detail={company.payTo ?? dotted(company.name, company.address)}
				onPress={whileDraft(() => navigation.navigate("Company"))}
			/>
			<ItemRow
				icon="cube-outline"
				title={`Load ${load.reference}`}
				detail={load.driver.name}
				onPress={() => navigation.navigate("Load", { loadId: load.id }, { pop: true })}
			/>
			{editing && <BillingSheet load={load} onClose={() => setEditing(false)} />}
		</Card>
	);
}
