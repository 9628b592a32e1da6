import { dotted } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { isOnSite } from "@docktally/rules/loadStatus";
import { ItemRow } from "../ItemRow";

const ICONS = { pickup: "cube-outline", delivery: "flag-outline" };

/** A stop's facility, with its type and appointment unless given another `detail`. */
export const StopHeading = ({ stop, ...row }) => (
	<ItemRow
		icon={ICONS[stop.type]}
		tone={isOnSite(stop) || stop.detentionCents ? "blue" : "muted"}
		title={stop.facility.name}
		detail={dotted(STOP_TYPE_LABELS[stop.type], appointmentLabel(stop))}
		{...row}
	/>
);
