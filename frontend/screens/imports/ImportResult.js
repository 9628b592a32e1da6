import { formatCount } from "@docktally/rules/format";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Screen } from "../../components/Screen";
import { openSection } from "../../navigation/openSection";
import { ImportCounts } from "./ImportCounts";
import { IMPORT_KINDS } from "./importKinds";
import { importRequests } from "./importRequests";
import { RefusedRows } from "./RefusedRows";

export function ImportResult({ kind, file, choices, result, onStartOver }) {
	const navigation = useNavigation();
	const { list, count } = IMPORT_KINDS[kind];
	const { created, updated, pinsToPlace, newCustomers, rejected } = result;
	const pins = formatCount(pinsToPlace, "pin");

	const footer = (
		<>
			{pinsToPlace > 0 && (
				<Button kind="primary" label={`Place ${pins}`} onPress={() => navigation.replace("PlacePins")} />
			)}
			<Button
				kind={pinsToPlace ? "plain" : "primary"}
				label={`See the ${kind}`}
				onPress={() => navigation.popTo("Home", { screen: list })}
			/>
		</>
	);

	return (
		<Screen
			back
			narrow
			title={`Imported ${count(created + updated)}`}
			subtitle={file.name}
			actions={<Button label="Import more" onPress={onStartOver} />}
			footer={footer}
		>
			<ImportCounts result={result} />
			{pinsToPlace + newCustomers > 0 && (
				<Card title="Left to do">
					{pinsToPlace > 0 && (
						<ItemRow
							icon="location-outline"
							tone="amber"
							title={`${pins} to place`}
							detail="Only the town or ZIP is known. Until a pin is on its dock, GPS can't record an arrival there."
						/>
					)}
					{newCustomers > 0 && (
						<ItemRow
							icon="briefcase-outline"
							tone="blue"
							title={`${formatCount(newCustomers, "new customer")} to complete`}
							detail="Add the e-mail address that claims go to."
							onPress={() => openSection("Customers")}
						/>
					)}
				</Card>
			)}
			{rejected.length > 0 && (
				<RefusedRows faults={rejected} download={() => importRequests(kind, file).downloadRefused(choices)} />
			)}
		</Screen>
	);
}
