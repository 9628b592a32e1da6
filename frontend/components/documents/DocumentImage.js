import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { authHeaders } from "../../services/api";
import { device } from "../../services/device";

/** A document's "photo" or "thumbnail", from the server or from this phone. It fills its parent. */
export function DocumentImage({ document: { id, uploadState }, size, ...image }) {
	const isStored = uploadState === "done";
	// In a browser, each new source object is fetched again.
	const source = useMemo(
		() =>
			isStored
				? { uri: `${device.apiUrl}/documents/${id}/${size}`, headers: authHeaders() }
				: device.photos.uriOf(id),
		[id, isStored, size],
	);
	return <Image source={source} draggable={false} style={styles.image} {...image} />;
}

const styles = StyleSheet.create({ image: { position: "absolute", width: "100%", height: "100%" } });
