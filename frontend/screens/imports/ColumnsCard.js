import { dotted } from "@docktally/rules/format";
import { fieldLabel } from "@docktally/rules/importFields";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Stack } from "../../components/Layout";
import { useIsWide } from "../../hooks/useIsWide";
import { ColumnSheet } from "./ColumnSheet";

/** How each column is read. `onChange` gets the headings whose field changed. */
export function ColumnsCard({ kind, plan: { columns, missing }, onChange }) {
	const alwaysOpen = useIsWide() || Boolean(missing);
	const [open, setOpen] = useState(false);
	const [edited, setEdited] = useState();

	function choose(field) {
		const holder = field && columns.find(column => column.field === field);
		onChange({ ...(holder && { [holder.heading]: null }), [edited.heading]: field });
		setEdited(undefined);
	}

	return (
		<Card title={`Columns: ${columns.filter(column => column.field).length} of ${columns.length} used`}>
			{!alwaysOpen && (
				<Button
					label="Check the columns"
					icon={open ? "chevron-up" : "chevron-down"}
					aria-expanded={open}
					onPress={() => setOpen(!open)}
				/>
			)}
			{(alwaysOpen || open) && (
				<Stack gap={8}>
					{columns.map(column => (
						<ItemRow
							key={column.heading}
							icon={column.field ? "checkmark" : "remove"}
							tone={column.field ? "green" : "muted"}
							title={column.heading}
							detail={dotted(column.field ? fieldLabel(column.field) : "Not used", column.sample)}
							onPress={() => setEdited(column)}
						/>
					))}
				</Stack>
			)}
			{edited && (
				<ColumnSheet
					kind={kind}
					column={edited}
					columns={columns}
					onChoose={choose}
					onClose={() => setEdited(undefined)}
				/>
			)}
		</Card>
	);
}
