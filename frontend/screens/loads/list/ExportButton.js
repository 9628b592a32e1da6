import { useState } from "react";
import { HeaderButton } from "../../../components/HeaderButton";
import { ItemRow } from "../../../components/ItemRow";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { api } from "../../../services/api";

const FILES = {
	"loads.csv": {
		icon: "cube-outline",
		title: "A row for each load",
		detail: "Driver, customer, terms and total",
	},
	"stops.csv": {
		icon: "flag-outline",
		title: "A row for each stop",
		detail: "Local times, their sources and detention",
	},
};

export function ExportButton({ filter }) {
	const [open, setOpen] = useState(false);
	const { run, busy } = useAction(name => api.download(`/exports/${name}`, name, { params: filter }), {
		success: "Exported",
	});

	function exportFile(name) {
		setOpen(false);
		run(name);
	}

	return (
		<>
			<HeaderButton label="Export" icon="download-outline" busy={busy} onPress={() => setOpen(true)} />
			{open && (
				<Sheet title="Export as CSV" onClose={() => setOpen(false)}>
					<Text tone="muted">The file holds every load that matches your search and status.</Text>
					{Object.entries(FILES).map(([name, row]) => (
						<ItemRow key={name} tone="blue" {...row} onPress={() => exportFile(name)} />
					))}
				</Sheet>
			)}
		</>
	);
}
