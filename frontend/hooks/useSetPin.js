import { useFormContext } from "react-hook-form";

/** Gives `setPin({lat, lon, approximate?})`, for the facility form that the caller is in. */
export function useSetPin() {
	const { setValue, clearErrors } = useFormContext();
	return ({ lat, lon, approximate = false }) => {
		for (const [name, value] of Object.entries({ lat, lon, approximate })) {
			setValue(name, value, { shouldDirty: true });
		}
		clearErrors(["lat", "lon"]);
	};
}
