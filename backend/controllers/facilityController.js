import { editFacilities } from "../services/facilities/facilityEdits.js";
import {
	countPinsToPlace,
	createFacilities,
	findFacility,
	pageOfFacilities,
	removeFacility,
} from "../services/facilities/facilityService.js";
import { searchPlaces } from "../services/geocode/searchPlaces.js";

export const list = ({ scope, query }) => pageOfFacilities(scope, query);
export const read = ({ scope, id }) => findFacility(scope, id);
export const create = async ({ scope, body }) => (await createFacilities(scope, [body]))[0];
export const edit = async ({ scope, id, body }) => (await editFacilities(scope, [{ ...body, id }]))[0];
export const remove = ({ scope, id }) => removeFacility(scope, id);
export const pinsToPlace = async ({ scope }) => ({ count: await countPinsToPlace(scope) });
export const geocode = ({ scope, query }) => searchPlaces(scope, query.q);
