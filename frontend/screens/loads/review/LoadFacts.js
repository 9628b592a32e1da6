import { dotted } from "@docktally/rules/format";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { PhoneStatus } from "../../../components/drivers/PhoneStatus";
import { FactRow, ItemRow } from "../../../components/ItemRow";
import { BillingSheet } from "../../../components/loads/BillingSheet";

export function LoadFacts({ load }) {
	const [billing, setBilling] = useState(false);
	return (
		<>
			<Card title="Driver">
				<ItemRow icon="person-outline" title={load.driver.name} />
				<PhoneStatus load={load} />
			</Card>
			<Card title="Who is billed">
				<ItemRow
					icon="briefcase-outline"
					title={load.customer?.name ?? "No customer yet"}
					detail={dotted(load.contactName, load.contactEmail)}
				/>
				{load.customerReference && <FactRow label="Broker's number" value={load.customerReference} />}
				<Button label="Change billing" onPress={() => setBilling(true)} />
			</Card>
			{billing && <BillingSheet load={load} onClose={() => setBilling(false)} />}
		</>
	);
}
