import { INCREMENTS } from "@docktally/rules/limits";
import { policySentence } from "@docktally/rules/policySentence";
import { useState } from "react";
import { get, useFormState, useWatch } from "react-hook-form";
import { Button } from "../Button";
import { optionsOf } from "../Chips";
import { ChoiceField } from "../forms/ChoiceField";
import { MoneyField, NumberField } from "../forms/NumberField";
import { Divider, Row } from "../Layout";
import { Text } from "../Text";
import { MoreTerms, NO_MORE_TERMS } from "./MoreTerms";

const BLOCKS = INCREMENTS.map(value => ({ value, label: `${value} min` }));

const BASES = optionsOf({
	arrival: "Arrival",
	appointmentOrArrival: "Appointment or arrival",
	checkIn: "Check-in",
});

function ReadBack({ name }) {
	const terms = Object.entries(useWatch({ name }) ?? {});
	const policy = Object.fromEntries(terms.filter(([, term]) => term !== null && term !== undefined));
	const { freeMinutes, ratePerHourCents, incrementMinutes, startBasis, tiers = [], layover = {} } = policy;
	const needed = [
		freeMinutes,
		ratePerHourCents,
		incrementMinutes,
		...[...tiers, layover].flatMap(Object.values),
	];
	const typed = Object.keys(policy).filter(term => /Minutes|Cents/.test(term));
	const readable = startBasis && [...needed, ...typed.map(term => policy[term])].every(Number.isInteger);
	return (
		<Text tone={readable ? "text" : "muted"}>
			{readable ? policySentence(policy) : "Fill in the terms, and they are read back here in plain words."}
		</Text>
	);
}

/** Every detention term, for the policy that the form holds at `name`. */
export function PolicyFields({ name }) {
	const [asked, setAsked] = useState(false);
	const { errors } = useFormState();
	const hasFault = Object.keys(NO_MORE_TERMS).some(term => get(errors, `${name}.${term}`));
	if (hasFault && !asked) setAsked(true);
	return (
		<>
			<Row wrap align="flex-start">
				<NumberField grow name={`${name}.freeMinutes`} label="Free time" suffix="min" />
				<MoneyField grow name={`${name}.ratePerHourCents`} label="Rate per hour" />
			</Row>
			<ChoiceField name={`${name}.incrementMinutes`} label="Billing increment" options={BLOCKS} />
			<ChoiceField name={`${name}.startBasis`} label="The clock starts at" options={BASES} />
			<Button
				kind="link"
				label="More terms"
				icon={asked ? "chevron-up" : "chevron-down"}
				aria-expanded={asked}
				onPress={() => setAsked(!asked)}
			/>
			{asked && <MoreTerms name={name} />}
			<Divider />
			<ReadBack name={name} />
		</>
	);
}
