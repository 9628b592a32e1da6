import { RADIUS_M } from "@docktally/rules/limits";
import { api } from "../../services/api";

const NEW_FACILITY = {
	title: "New facility",
	submitLabel: "Add facility",
	success: "Facility added",
	defaultValues: {
		name: "",
		address: "",
		lat: null,
		lon: null,
		radiusM: RADIUS_M.default,
		approximate: false,
	},
	save: values => api.post("/facilities", values),
};

/** What an editor or a sheet needs to edit this facility or, given none, to add one. */
export function facilityForm(facility) {
	if (!facility) return NEW_FACILITY;
	return {
		title: facility.name,
		success: "Facility saved",
		defaultValues: facility,
		save: values => api.put(`/facilities/${facility.id}`, values),
	};
}
