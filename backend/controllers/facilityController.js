import { createFacilities, pageOfFacilities } from "../services/facilities/facilityService.js";

export const list = ({ scope, query }) => pageOfFacilities(scope, query);
export const create = async ({ scope, body }) => (await createFacilities(scope, [body]))[0];
