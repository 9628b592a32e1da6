import { formatLocal, fromWallClock, toWallClock } from "@docktally/rules/localTime";
import { parseDate } from "@docktally/rules/typedValues";
import { toMs } from "@docktally/rules/units";
import { useState } from "react";
import { FilterChips } from "../../components/FilterChips";
import { DateField, dateParam } from "../../components/forms/DateField";
import { dateText } from "../../components/forms/DateInputs";
import { FormSheet } from "../../components/forms/FormSheet";

const SPANS = [7, 30, 90, 365];
const USUAL_SPAN = 30;
const OPTIONS = [...SPANS.map(value => ({ value, label: `${value} days` })), { label: "Dates" }];

const midnight = ({ year, month, day }, daysLater = 0) =>
	fromWallClock({ year, month, day: day + daysLater });

/** The whole days, on this device's clock, that an address asks for with `days`, or with `first` and `last`. */
export function periodOf(params, now) {
	const [first, last] = [params.first, params.last].map(text => parseDate(String(text)));
	if (first && last) return { from: midnight(first), to: midnight(last, 1) };
	const days = SPANS.find(span => span === Number(params.days)) ?? USUAL_SPAN;
	return { days, from: midnight(toWallClock(now), 1 - days), to: midnight(toWallClock(now), 1) };
}

const endsOf = ({ from, to }) => [from, toMs(to) - 1];

export const periodLabel = period =>
	endsOf(period)
		.map(time => formatLocal(time, undefined, "date"))
		.join(" to ");

function inOrder(text, values) {
	const [first, last] = [values.first, text].map(parseDate);
	return !first || !last || midnight(first) <= midnight(last) || "The last day can't come before the first.";
}

export function PeriodChips({ period, onChange }) {
	const [asking, setAsking] = useState(false);
	const [first, last] = endsOf(period).map(time => dateText(toWallClock(time)));
	const choose = params => onChange({ days: undefined, first: undefined, last: undefined, ...params });
	return (
		<>
			<FilterChips
				label="Period"
				options={OPTIONS}
				value={period.days}
				onChange={days => (days ? choose({ days }) : setAsking(true))}
			/>
			{asking && (
				<FormSheet
					title="Choose a period"
					submitLabel="Show"
					defaultValues={{ first, last }}
					save={typed => ({ first: dateParam(typed.first), last: dateParam(typed.last) })}
					onSaved={choose}
					onClose={() => setAsking(false)}
				>
					<DateField name="first" label="First day" />
					<DateField name="last" label="Last day" validate={{ inOrder }} />
				</FormSheet>
			)}
		</>
	);
}
