import { dotted } from "@docktally/rules/format";
import { useState } from "react";
import { Button } from "../Button";
import { FormSheet } from "../forms/FormSheet";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { AddressField } from "./AddressField";
import { facilityForm } from "./facilityForm";
import { FenceFields } from "./FenceFields";

const describe = ({ name, address, approximate }) => ({
	icon: "business-outline",
	tone: approximate ? "amber" : "muted",
	title: name,
	detail: dotted(address, approximate && "pin to place"),
});

function NewFacility({ onSaved }) {
	const [open, setOpen] = useState(false);
	return (
		<>
			<Button icon="add" label="New facility" onPress={() => setOpen(true)} />
			{open && (
				<FormSheet {...facilityForm()} onSaved={onSaved} onClose={() => setOpen(false)}>
					<TextField autoFocus name="name" label="Name" />
					<AddressField />
					<FenceFields mapHeight={164} />
				</FormSheet>
			)}
		</>
	);
}

/** Picks one of the company's facilities, or adds one without leaving the form. */
export const FacilityField = props => (
	<PickerField
		path="/facilities"
		placeholder="Choose a facility"
		emptyMessage="You have no facilities yet."
		describe={describe}
		extra={pick => <NewFacility onSaved={pick} />}
		{...props}
	/>
);
