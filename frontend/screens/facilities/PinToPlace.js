import { useWatch } from "react-hook-form";
import { Linking } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { facilityForm } from "../../components/facilities/facilityForm";
import { FenceFields } from "../../components/facilities/FenceFields";
import { TownCredit } from "../../components/facilities/PlaceResults";
import { EditorScreen } from "../../components/forms/EditorScreen";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { ItemRow } from "../../components/ItemRow";

const lookUp = ({ address }) =>
	Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`);

const SaveOncePlaced = () => <SubmitBar label="Save and next" disabled={useWatch({ name: "approximate" })} />;

export const PinToPlace = ({ facility, onSkip, ...screen }) => (
	<EditorScreen
		{...facilityForm(facility)}
		actions={<Button label="Skip" onPress={onSkip} />}
		footer={<SaveOncePlaced />}
		{...screen}
	>
		<Card>
			<ItemRow title={facility.name} detail={facility.address}>
				<Button icon="open-outline" label="Look up" onPress={() => lookUp(facility)} />
			</ItemRow>
			<FenceFields />
			<TownCredit />
		</Card>
	</EditorScreen>
);
