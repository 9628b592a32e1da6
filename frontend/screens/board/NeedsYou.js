import { formatCount } from "@docktally/rules/format";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Divider, Row, Stack } from "../../components/Layout";
import { SectionLabel, Text } from "../../components/Text";

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

const Need = ({ need: { icon, tone, title, detail, action } }) => (
	<Row wrap role="group" aria-label={title} style={styles.need}>
		<View style={styles.words}>
			<ItemRow icon={icon} tone={tone} title={title} detail={detail} />
		</View>
		{action}
	</Row>
);

// One kind is folded after a few, so that it can't bury the others.
function NeedGroup({ noun, items, first }) {
	const [shown, setShown] = useState(FIRST_SHOWN);
	const more = Math.min(items.length - shown, MORE_SHOWN);
	return (
		<>
			{items.slice(0, shown).map((need, index) => (
				<Fragment key={need.id}>
					{(index > 0 || !first) && <Divider />}
					<Need need={need} />
				</Fragment>
			))}
			{more > 0 && (
				<Button
					kind="link"
					label={`Show ${formatCount(more, `more ${noun}`)}`}
					onPress={() => setShown(shown + more)}
				/>
			)}
		</>
	);
}

export const NeedsYou = ({ groups, unlistedCount }) => (
	<Stack role="region" aria-label="Needs you">
		<SectionLabel>Needs you</SectionLabel>
		<Card>
			{groups.map((group, index) => (
				<NeedGroup key={group.noun} first={index === 0} {...group} />
			))}
			{groups.length === 0 && (
				<ItemRow
					icon="checkmark"
					tone="green"
					title="Nothing needs you"
					detail="Claim deadlines, brokers to phone and phones that can't track will show here."
				/>
			)}
		</Card>
		{unlistedCount > 0 && (
			<Text variant="small" tone="muted" align="center">
				{formatCount(unlistedCount, "less urgent item")} will show as you clear these.
			</Text>
		)}
	</Stack>
);

const styles = StyleSheet.create({
	need: { justifyContent: "flex-end" },
	words: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
