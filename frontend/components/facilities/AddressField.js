import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useSetPin } from "../../hooks/useSetPin";
import { TextField } from "../forms/TextField";
import { PlaceResults } from "./PlaceResults";

const PAUSE_MS = 200;

function addressAfterPick(typed, { source, label, address = label }) {
	// A town says where to look, but the driver still needs the street.
	const saysMore = typed.length > label.length || /^\d+\s+\S/.test(typed);
	return source === "town" && saysMore ? typed : address;
}

/** A facility's address, which is searched for as it is typed. Picking a result moves the pin. */
export function AddressField() {
	const { getValues, setValue, clearErrors } = useFormContext();
	const setPin = useSetPin();
	const [typed, setTyped] = useState("");
	const [q, setQ] = useState("");

	useEffect(() => {
		const timer = setTimeout(() => setQ(typed), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [typed]);

	function write(address, search) {
		setValue("address", address, { shouldDirty: true });
		clearErrors("address");
		setTyped(search.trim());
	}

	function pick(place) {
		write(addressAfterPick(typed, place), "");
		setPin(place);
	}

	return (
		<>
			<TextField
				name="address"
				label="Address"
				icon="search"
				placeholder="Street, town, state and ZIP"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="search"
				onChangeText={text => write(text, text)}
				onSubmitEditing={() => setTyped(getValues("address").trim())}
			/>
			{Boolean(typed && q) && <PlaceResults q={q} onPick={pick} />}
		</>
	);
}
