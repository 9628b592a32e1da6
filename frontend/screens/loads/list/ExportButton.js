import { useState } from "react";
import { Button } from "../../../components/Button";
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

export function ExportButton({ filter, ...button }) {
	const [open, setOpen] = useState(false);
	const { run, busy } = useAction(name => api.download(`/exports/${name}`, name, { params: filter }), {
		success: "Exported",
	});

	function choose(name) {
		setOpen(false);
		run(name);
	}

	return (
		<>
			<Button icon="download-outline" busy={busy} onPress={() => setOpen(true)} {...button} />
			{open && (
				<Sheet title="Export as CSV" onClose={() => setOpen(false)}>
					<Text tone="muted">The file holds every load that matches your search and status.</Text>
					{Object.entries(FILES).map(([name, row]) => (
						<ItemRow key={name} tone="blue" {...row} onPress={() => choose(name)} />
					))}
				</Sheet>
			)}
		</>
	);
}
