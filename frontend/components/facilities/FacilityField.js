import { dotted } from "@docktally/rules/format";
import { PickerField } from "../forms/PickerField";
import { TextField } from "../forms/TextField";
import { AddressField } from "./AddressField";
import { facilityForm } from "./facilityForm";
import { FenceFields } from "./FenceFields";

const describeFacility = ({ name, address, approximate }) => ({
	icon: "business-outline",
	tone: approximate ? "amber" : "muted",
	title: name,
	detail: dotted(address, approximate && "pin to place"),
});

const CREATION_FORM = {
	...facilityForm(),
	children: (
		<>
			<TextField autoFocus name="name" label="Name" autoCapitalize="words" />
			<AddressField />
			<FenceFields mapHeight={164} />
		</>
	),
};

/** Picks one of the company's facilities, or adds one without leaving the form. */
export const FacilityField = props => (
	<PickerField
		path="/facilities"
		placeholder="Choose a facility"
		emptyMessage="You have no facilities yet."
		describe={describeFacility}
		creationForm={CREATION_FORM}
		{...props}
	/>
);
