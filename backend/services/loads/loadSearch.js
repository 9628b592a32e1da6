import { containing } from "../../models/scope.js";

export const loadsMatching = ({ status, q }) => ({
	...(status && { status }),
	...(q && { reference: containing(q) }),
});
