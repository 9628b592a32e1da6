import { parseCoordinates } from "@docktally/rules/coordinates";
import { parseNumber } from "@docktally/rules/typedValues";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { useSetPin } from "../../hooks/useSetPin";
import { TextField } from "../forms/TextField";

// The decimal keypad of iOS has no minus sign, and Android's drops the rest of a pasted link.
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation" });

/** A facility's "lat" or "lon". A whole pair, or a map link, fills in both. */
export function CoordinateField({ name, label }) {
	const [lat, lon] = useWatch({ name: ["lat", "lon"] });
	const setPin = useSetPin();
	const [typed, setTyped] = useState("");
	const pin = { lat, lon };
	const read = text => parseCoordinates(text) ?? { ...pin, [name]: parseNumber(text) ?? (text || null) };

	function type(text) {
		// A pasted pair is split at once. One that is being typed stays until the box is left.
		const isTyping = text.slice(0, -1) === typed || typed.slice(0, -1) === text;
		setTyped(isTyping || !parseCoordinates(text) ? text : "");
		setPin(read(text));
	}

	return (
		<TextField
			grow
			name={name}
			label={label}
			keyboardType={KEYBOARD}
			autoCorrect={false}
			selectTextOnFocus
			value={read(typed)[name] === pin[name] ? typed : String(pin[name] ?? "")}
			onChangeText={type}
			onBlur={() => setTyped("")}
		/>
	);
}
