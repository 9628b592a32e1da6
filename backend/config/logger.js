import pino from "pino";

// Database errors carry their query's values, which may be secret, so only these fields are logged.
const describeError = ({ name, message, stack }) => ({ name, message, stack });

export const logger = pino({ base: undefined, serializers: { err: describeError } });
