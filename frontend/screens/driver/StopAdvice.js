import { useStore } from "zustand";
import { Banner } from "../../components/Banner";
import { trackStore } from "../../stores/trackStore";

const WAITING =
	"Waiting off site. The stop stays open until you come back and leave again, or tap Mark Departed.";
const NO_PIN = "This facility's pin is only a guess. Tap \"I've arrived\" when you are at the dock.";
const NOT_PLACED = "This phone has not yet found where you are parked. Tap Mark Departed when you leave.";

/** Says where the current stop won't record itself in the usual way. */
export function StopAdvice({ stop }) {
	const hasFence = useStore(trackStore, ({ track }) => Boolean(track.anchors[stop.id]?.fence));
	if (stop.offSiteAt) return <Banner tone="blue" icon="pause-circle-outline" message={WAITING} />;
	if (!stop.facility.approximate || hasFence) return null;
	return <Banner icon="location-outline" message={stop.arrivedAt ? NOT_PLACED : NO_PIN} />;
}
