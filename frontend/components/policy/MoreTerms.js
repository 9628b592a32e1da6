import { MAX } from "@docktally/rules/limits";
import { useFormContext, useWatch } from "react-hook-form";
import { Button } from "../Button";
import { Chips, optionsOf } from "../Chips";
import { SwitchRow } from "../forms/ChoiceField";
import { Field } from "../forms/Field";
import { MoneyField, NumberField } from "../forms/NumberField";
import { Divider, Row } from "../Layout";

/** Spread under a policy that replaces another in a form, so that none of the old terms stays on show. */
export const NO_MORE_TERMS = {
	rounding: null,
	minimumMinutes: null,
	lateGraceMinutes: null,
	maxMinutesPerStop: null,
	maxCentsPerStop: null,
	maxCentsPerLoad: null,
	tiers: null,
	layover: null,
};

const ROUNDINGS = optionsOf({ up: "Up", nearest: "To the nearest", down: "Down" });

const MinutesField = props => <NumberField grow suffix="min" {...props} />;
const Fields = props => <Row wrap align="flex-start" {...props} />;

function useTerm(name) {
	const { setValue } = useFormContext();
	return [useWatch({ name }), value => setValue(name, value, { shouldDirty: true })];
}

function Rounding({ name, label }) {
	const [rounding, setRounding] = useTerm(name);
	return (
		<Field label={label}>
			<Chips label={label} options={ROUNDINGS} value={rounding ?? "up"} onChange={setRounding} />
		</Field>
	);
}

function Tiers({ name }) {
	const [value, setTiers] = useTerm(name);
	const tiers = value ?? [];
	return (
		<>
			{tiers.map((_, index) => (
				<Fields key={index}>
					<MinutesField
						name={`${name}.${index}.afterMinutes`}
						label={`Tier ${index + 1} starts after`}
						hint="Of billed time"
					/>
					<MoneyField
						grow
						name={`${name}.${index}.ratePerHourCents`}
						label={`Tier ${index + 1} hourly rate`}
					/>
				</Fields>
			))}
			<Row wrap>
				{tiers.length < MAX.tiers && (
					<Button
						grow
						icon="add"
						label="Add a rate tier"
						onPress={() => setTiers([...tiers, { afterMinutes: null, ratePerHourCents: null }])}
					/>
				)}
				{tiers.length > 0 && (
					<Button
						grow
						icon="remove"
						label={`Remove tier ${tiers.length}`}
						onPress={() => setTiers(tiers.slice(0, -1))}
					/>
				)}
			</Row>
		</>
	);
}

function Layover({ name }) {
	const [layover, setLayover] = useTerm(name);
	return (
		<>
			<SwitchRow
				title="Layover"
				detail="A daily charge replaces the hourly one at a very long stop."
				value={layover}
				onChange={on => setLayover(on ? { afterMinutes: null, cents: null } : null)}
			/>
			{layover && (
				<Fields>
					<MinutesField
						name={`${name}.afterMinutes`}
						label="Layover starts after"
						hint="Free time included"
					/>
					<MoneyField grow name={`${name}.cents`} label="Layover per day" />
				</Fields>
			)}
		</>
	);
}

export const MoreTerms = ({ name }) => (
	<>
		<Rounding name={`${name}.rounding`} label="Round a part block" />
		<Fields>
			<MinutesField
				name={`${name}.minimumMinutes`}
				label="Minimum"
				placeholder="None"
				hint="Less detention than this is not billed."
			/>
			<MinutesField
				name={`${name}.lateGraceMinutes`}
				label="Lateness allowed"
				placeholder="Any"
				hint="Arriving later forfeits the stop."
			/>
		</Fields>
		<Fields>
			<MinutesField name={`${name}.maxMinutesPerStop`} label="Time cap per stop" placeholder="None" />
			<MoneyField grow name={`${name}.maxCentsPerStop`} label="Pay cap per stop" placeholder="None" />
			<MoneyField grow name={`${name}.maxCentsPerLoad`} label="Pay cap per load" placeholder="None" />
		</Fields>
		<Divider />
		<Tiers name={`${name}.tiers`} />
		<Divider />
		<Layover name={`${name}.layover`} />
	</>
);
