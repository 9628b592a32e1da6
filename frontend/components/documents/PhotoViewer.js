import { dotted } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { ReactNativeZoomableView } from "@openspacelabs/react-native-zoomable-view";
import { useRef, useState } from "react";
import { ActivityIndicator, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../../context/ThemeContext";
import { Button, IconButton } from "../Button";
import { ErrorState } from "../EmptyState";
import { ItemRow } from "../ItemRow";
import { Row, Stack } from "../Layout";
import { Text } from "../Text";
import { DocumentImage } from "./DocumentImage";

const MOST_ZOOM = 5;
const NOT_FETCHED = { message: "There is no signal, or this photo has been withdrawn." };

function ZoomingPhoto({ document, ...zoomable }) {
	const { line, muted } = useColors();
	const [state, setState] = useState("loading");
	if (state === "failed") {
		return (
			<Stack grow style={styles.centred}>
				<ErrorState error={NOT_FETCHED} onRetry={() => setState("loading")} />
			</Stack>
		);
	}
	return (
		<View style={[styles.stage, { backgroundColor: line }]}>
			<ReactNativeZoomableView
				minZoom={1}
				maxZoom={MOST_ZOOM}
				zoomStep={1.5}
				visualTouchFeedbackEnabled={false}
				{...zoomable}
			>
				{state === "loading" && <ActivityIndicator aria-label="Loading" color={muted} />}
				<DocumentImage
					document={document}
					size="photo"
					accessibilityLabel={`Photo of ${document.title}`}
					contentFit="contain"
					allowDownscaling={false}
					onLoad={() => setState("shown")}
					onError={() => setState("failed")}
				/>
			</ReactNativeZoomableView>
		</View>
	);
}

// Asked in place, since iOS shows no second modal beside the viewer.
const WithdrawQuestion = ({ onYes, onNo }) => (
	<Row wrap spread>
		<Text role="alert">Withdraw this photo? It is deleted for good, except from a claim already sent.</Text>
		<Row wrap>
			<Button label="Keep it" onPress={onNo} />
			<Button kind="danger" label="Withdraw photo" onPress={onYes} />
		</Row>
	</Row>
);

/** A document over the whole screen. It zooms by pinch, double tap or button. */
export function PhotoViewer({ document, onWithdraw, onClose }) {
	const { top, bottom, left, right } = useSafeAreaInsets();
	const [asking, setAsking] = useState(false);
	const zoomable = useRef(null);
	const level = useRef(1);
	const zoomBy = step => zoomable.current?.zoomTo(Math.min(MOST_ZOOM, Math.max(1, level.current + step)));
	const { name, timeZone } = document.facility;
	const safeArea = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

	return (
		<Modal statusBarTranslucent aria-label={document.title} onRequestClose={onClose}>
			<Stack grow style={[safeArea, { backgroundColor: useColors().page }]}>
				<Stack grow style={styles.page}>
					<ItemRow
						title={dotted(document.title, name)}
						detail={`Added ${formatLocal(document.takenAt, timeZone)}`}
					>
						<IconButton icon="close" label="Close" onPress={onClose} />
					</ItemRow>
					<ZoomingPhoto
						ref={zoomable}
						document={document}
						onTransform={({ zoomLevel }) => (level.current = zoomLevel)}
					/>
					{asking ? (
						<WithdrawQuestion onYes={onWithdraw} onNo={() => setAsking(false)} />
					) : (
						<Row wrap spread>
							<Row>
								<Button icon="remove" aria-label="Zoom out" onPress={() => zoomBy(-1)} />
								<Button icon="add" aria-label="Zoom in" onPress={() => zoomBy(1)} />
							</Row>
							{onWithdraw && <Button icon="trash-outline" label="Withdraw" onPress={() => setAsking(true)} />}
						</Row>
					)}
				</Stack>
			</Stack>
		</Modal>
	);
}

const styles = StyleSheet.create({
	page: { padding: 16 },
	centred: { justifyContent: "center" },
	stage: { flex: 1, borderRadius: 20, overflow: "hidden" },
});
