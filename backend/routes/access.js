// Who may call a route. "key" is another system, calling with an API key.
export const ANYONE = Symbol("anyone");
export const PEOPLE = ["dispatcher", "driver"];
export const DRIVERS = ["driver"];
export const DISPATCHERS = ["dispatcher"];
export const OFFICE = ["dispatcher", "key"];
export const WHOLE_COMPANY = ["dispatcher", "driver", "key"];
