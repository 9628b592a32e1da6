/** The server's address and the device's services, as the entry point handed them to `createApp`. */
export const device = {};
