import { dotted } from "@docktally/rules/format";
import { ROLE_LABELS } from "@docktally/rules/labels";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { ItemRow } from "../../components/ItemRow";
import { Stack } from "../../components/Layout";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useApi } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";
import { useSignOut } from "../../hooks/useSignOut";
import { keepProfile } from "../../services/session";
import { useUser } from "../../stores/sessionStore";
import { PasswordSheet, ProfileSheet } from "./AccountSheets";
import { Initials } from "./Initials";
import { Preferences } from "./Preferences";
import { RowGroup } from "./RowGroup";

const Identity = ({ user }) => (
	<Stack align="center" gap={8}>
		<Initials large name={user.name} />
		<Stack gap={2} style={styles.names}>
			<Text variant="heading" align="center">
				{user.name}
			</Text>
			<Text variant="small" tone="muted" align="center">
				{user.email}
			</Text>
		</Stack>
		<Pill tone="blue" label={dotted(ROLE_LABELS[user.role], user.companyName)} />
	</Stack>
);

export function SettingsScreen({ navigation }) {
	const user = useUser();
	const wide = useIsWide();
	const signOut = useSignOut();
	const [sheet, setSheet] = useState(null);
	const { data: profile } = useApi("/me");
	const open = screen => () => navigation.navigate(screen);
	const inOffice = user.role === "dispatcher";

	// The screen shows the stored profile, so it works with no signal.
	useEffect(() => {
		if (profile) keepProfile(profile);
	}, [profile]);

	return (
		<Screen narrow title="Settings">
			<Identity user={user} />
			{inOffice && !wide && (
				<RowGroup title="Office">
					<ItemRow
						icon="briefcase-outline"
						tone="blue"
						title="Customers"
						detail="Brokers and their terms"
						onPress={open("Customers")}
					/>
					<ItemRow
						icon="bar-chart-outline"
						tone="blue"
						title="Reports"
						detail="Where you wait, and who pays"
						onPress={open("Reports")}
					/>
				</RowGroup>
			)}
			{inOffice && (
				<RowGroup title="Your company">
					<ItemRow
						icon="person-add-outline"
						tone="green"
						title="Invite codes"
						detail="Add a driver or a dispatcher"
						onPress={open("Invites")}
					/>
					<ItemRow
						icon="people-outline"
						tone="green"
						title="Team"
						detail="Who can sign in"
						onPress={open("Team")}
					/>
					<ItemRow
						icon="business-outline"
						tone="green"
						title="Company"
						detail="Your details on claims"
						onPress={open("Company")}
					/>
					<ItemRow
						icon="key-outline"
						tone="green"
						title="API keys"
						detail="Connect another system"
						onPress={open("ApiKeys")}
					/>
				</RowGroup>
			)}
			<Preferences user={user} />
			<RowGroup title="Account">
				<ItemRow icon="person-outline" tone="blue" title="Profile" onPress={() => setSheet("profile")} />
				<ItemRow
					icon="lock-closed-outline"
					tone="blue"
					title="Change password"
					onPress={() => setSheet("password")}
				/>
				<ItemRow icon="log-out-outline" title="Sign out" onPress={signOut} />
				<ItemRow icon="trash-outline" tone="red" title="Delete account" onPress={open("DeleteAccount")} />
			</RowGroup>
			{sheet === "profile" && <ProfileSheet user={user} onClose={() => setSheet(null)} />}
			{sheet === "password" && <PasswordSheet onClose={() => setSheet(null)} />}
		</Screen>
	);
}

const styles = StyleSheet.create({ names: { alignSelf: "stretch" } });
