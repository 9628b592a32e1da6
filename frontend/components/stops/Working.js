import { stopClock } from "@docktally/rules/stopClock";
import { useNow } from "../../hooks/useNow";
import { FactRow } from "../ItemRow";
import { Stack } from "../Layout";

/** How a stop's amount was reached: the `steps` of its price. */
export const Working = ({ steps }) => (
	<Stack gap={13} style={{ paddingTop: 4 }}>
		{steps.map((step, index) => (
			<FactRow key={index} {...step} />
		))}
	</Stack>
);

export const LiveWorking = ({ load, stop }) => <Working steps={stopClock(load, stop, useNow()).steps} />;
