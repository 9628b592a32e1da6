import ipaddr from "ipaddr.js";

/** The address that a request's tries count against. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function callerAddress({ ip, socket }) {
	if (!ipaddr.isValid(ip)) return socket.remoteAddress;
	const address = ipaddr.process(ip);
	return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}
