import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

export const PIN_SIZE = 32;

/** Its tip is the middle of its bottom edge. */
export const Pin = ({ color }) => (
	<Ionicons aria-hidden name="location" size={PIN_SIZE} color={color} style={styles.pin} />
);

const styles = StyleSheet.create({ pin: { width: PIN_SIZE, height: PIN_SIZE, lineHeight: PIN_SIZE } });
