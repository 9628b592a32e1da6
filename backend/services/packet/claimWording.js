import { formatLocal } from "@docktally/rules/localTime";

/** The number that the customer knows the load by. */
export const loadNumber = load => load.customerReference ?? load.reference;

/** A date on a claim. A company has no time zone, so it is the date where the load ended. */
export const dateOn = (load, time) => formatLocal(time, load.stops.at(-1).facility.timeZone, "date");
