import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { Form } from "../../components/forms/Form";
import { CurrentPasswordField } from "../../components/forms/AccountFields";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { ItemRow } from "../../components/ItemRow";
import { Screen } from "../../components/Screen";
import { useApiForm } from "../../hooks/useApiForm";
import { useUnfinishedWork } from "../../hooks/useUnfinishedWork";
import { api } from "../../services/api";
import { sessionStore } from "../../stores/sessionStore";
import { RowGroup } from "./RowGroup";

export function DeleteAccountScreen({ navigation }) {
	const { unsent, hasOpenLoad } = useUnfinishedWork();
	const form = useApiForm({
		defaultValues: { currentPassword: "" },
		save: values => api.post("/me/delete", values),
		success: "Your account is deleted",
		onSaved() {
			navigation.goBack();
			return sessionStore.reset();
		},
	});
	return (
		<Form form={form}>
			<Screen
				back
				narrow
				title="Delete account"
				subtitle="This can't be undone"
				footer={<SubmitBar kind="danger" label="Delete my account" />}
			>
				{unsent && <Banner tone="red" message={`${unsent} Deleting your account loses what is unsent.`} />}
				{hasOpenLoad && <Banner message="You have an open load. Tell your dispatcher first." />}
				<RowGroup>
					<ItemRow
						icon="trash-outline"
						tone="red"
						title="What is erased"
						detail="Your e-mail address and password. You are signed out on every device."
					/>
					<ItemRow
						icon="archive-outline"
						title="What your company keeps"
						detail="Its loads, stop records, paperwork and claims, with your name on them."
					/>
				</RowGroup>
				<Card>
					<CurrentPasswordField />
				</Card>
			</Screen>
		</Form>
	);
}
