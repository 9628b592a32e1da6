import { FormSheet } from "../../components/forms/FormSheet";
import { useClaimPost } from "./useClaimPost";

/** A form for one `action` on a claim. It is refused if someone else changes the claim while it is open. */
export function ClaimSheet({ claim, action, defaultValues, ...sheet }) {
	const post = useClaimPost(claim);
	return (
		<FormSheet
			defaultValues={{ revision: claim.revision, ...defaultValues }}
			save={values => post(action, values)}
			{...sheet}
		/>
	);
}
