import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { facilityForm } from "../../components/facilities/facilityForm";
import { FenceFields } from "../../components/facilities/FenceFields";
import { TownCredit } from "../../components/facilities/PlaceResults";
import { EditorScreen } from "../../components/forms/EditorScreen";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { ItemRow } from "../../components/ItemRow";

const SaveOncePlaced = () => <SubmitBar label="Save and next" disabled={useWatch({ name: "approximate" })} />;

export const PinToPlace = ({ facility, onSkip, ...screen }) => (
	<EditorScreen
		{...facilityForm(facility)}
		actions={<Button label="Skip" onPress={onSkip} />}
		footer={<SaveOncePlaced />}
		{...screen}
	>
		<Card>
			<ItemRow icon="business-outline" tone="amber" title={facility.name} detail={facility.address} />
			<FenceFields />
			<TownCredit />
		</Card>
	</EditorScreen>
);
