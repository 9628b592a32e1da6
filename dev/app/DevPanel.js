import { Button } from "@docktally/frontend/components/Button";
import { Divider } from "@docktally/frontend/components/Layout";
import { Sheet } from "@docktally/frontend/components/Sheet";
import { useUser } from "@docktally/frontend/stores/sessionStore";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { InboxPanel } from "./InboxPanel";
import { TruckPanel } from "./TruckPanel";

/** A strip under a driver's screens, which opens the pretend truck and the push inbox. */
export function DevPanel() {
	const [open, setOpen] = useState(false);
	const close = () => setOpen(false);
	if (useUser()?.role !== "driver") return null;
	return (
		<>
			<Button
				icon="navigate-outline"
				label="Drive the pretend truck"
				style={styles.strip}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Sheet title="Development tools" onClose={close}>
					<TruckPanel onDrive={close} />
					<Divider />
					<InboxPanel onOpen={close} />
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({ strip: { borderRadius: 0, borderStyle: "dashed" } });
