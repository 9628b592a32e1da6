import { useEffect, useEffectEvent } from "react";
import { onLoadsChanged } from "../services/socket";

/** Calls `listener(ids)` when loads change on the server, and with no ids when any may have. */
export function useLoadChanges(listener) {
	const hear = useEffectEvent(listener);
	useEffect(() => onLoadsChanged(ids => hear(ids)), []);
}
