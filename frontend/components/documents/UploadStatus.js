import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useColors } from "../../context/ThemeContext";
import { retryPhoto } from "../../services/uploads/sendPhotos";
import { uploadProgressStore } from "../../stores/uploadsStore";
import { Button } from "../Button";
import { ItemRow } from "../ItemRow";
import { Stack } from "../Layout";

function Sending({ title, percent }) {
	const { line, button } = useColors();
	return (
		<Stack gap={8}>
			<ItemRow title={title} detail={`Sending, ${percent}%`} />
			<View
				role="progressbar"
				aria-label={`Sending ${title}`}
				aria-valuenow={percent}
				style={[styles.bar, { backgroundColor: line }]}
			>
				<View style={[styles.bar, { backgroundColor: button, width: `${percent}%` }]} />
			</View>
		</Stack>
	);
}

/** How an unsent photo is getting on: a progress bar, or why it is waiting and a way to try again. */
export function UploadStatus({ id, title, failure }) {
	const percent = useStore(uploadProgressStore, now =>
		now.id === id ? Math.round(now.fraction * 100) : null,
	);
	if (percent !== null) return <Sending title={title} percent={percent} />;
	return (
		<ItemRow
			title={title}
			detail={failure?.status ? `Upload failed. ${failure.message}` : "Saved here, not sent yet."}
		>
			{failure && <Button label="Retry" aria-label={`Retry ${title}`} onPress={() => retryPhoto(id)} />}
		</ItemRow>
	);
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
