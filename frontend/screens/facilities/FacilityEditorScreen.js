import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { AddressField } from "../../components/facilities/AddressField";
import { facilityForm } from "../../components/facilities/facilityForm";
import { FenceFields } from "../../components/facilities/FenceFields";
import { EditorScreen } from "../../components/forms/EditorScreen";
import { TextField } from "../../components/forms/TextField";
import { LoadedScreen } from "../../components/LoadedScreen";
import { useAction } from "../../hooks/useAction";
import { useApi } from "../../hooks/useApi";
import { api } from "../../services/api";

const REMOVAL = {
	title: "Remove this facility?",
	message: "Only a facility that is on no load can be removed.",
	yes: "Remove",
	danger: true,
};

const FacilityEditor = ({ facility, children, ...screen }) => (
	<EditorScreen {...facilityForm(facility)} {...screen}>
		<Card>
			<TextField name="name" label="Name" autoCapitalize="words" />
			<AddressField />
		</Card>
		<Card title="Pin and geofence">
			<FenceFields />
		</Card>
		{children}
	</EditorScreen>
);

export const NewFacilityScreen = () => <FacilityEditor />;

export function FacilityEditorScreen({ route: { params } }) {
	const navigation = useNavigation();
	const path = `/facilities/${params.facilityId}`;
	const [removed, setRemoved] = useState(false);
	// A form keeps the values that it opened with, so they never come from the cache.
	const query = useApi(path, undefined, { gcTime: 0, enabled: !removed });
	const removal = useAction(() => api.delete(path), {
		question: REMOVAL,
		success: "Facility removed",
		onDone: () => setRemoved(true),
	});

	// The form goes first, so that it doesn't ask about changes to a facility that is gone.
	useEffect(() => {
		if (removed) navigation.goBack();
	}, [removed, navigation]);
	if (removed) return null;

	return (
		<LoadedScreen narrow title="Facility" query={query}>
			{facility => (
				<FacilityEditor
					key={facility.id}
					facility={facility}
					subtitle="Changes never alter a stop already reached."
				>
					<Button
						kind="danger"
						icon="trash-outline"
						label="Remove facility"
						busy={removal.busy}
						onPress={removal.run}
					/>
				</FacilityEditor>
			)}
		</LoadedScreen>
	);
}
