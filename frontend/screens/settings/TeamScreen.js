import { ROLE_LABELS } from "@docktally/rules/labels";
import { useState } from "react";
import { Button } from "../../components/Button";
import { optionsOf } from "../../components/Chips";
import { Row, Stack } from "../../components/Layout";
import { FilterBar } from "../../components/lists/FilterBar";
import { RecordList } from "../../components/lists/RecordList";
import { TwoLines } from "../../components/lists/Table";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { usePages } from "../../hooks/useApi";
import { api } from "../../services/api";
import { useUser } from "../../stores/sessionStore";
import { Initials } from "./Initials";

const STATUSES = optionsOf({ active: "Active", deactivated: "Deactivated" });

const NO_MATCH = { icon: "search", title: "No match", message: "Try another name or e-mail address." };
const NONE_DEACTIVATED = {
	icon: "people-outline",
	title: "Nobody is deactivated",
	message: "Deactivate someone who leaves. Their records stay, and you can bring them back here.",
};

const LEFT_TO_DO = {
	driver: "Their phone stops tracking, so give any open loads to another driver.",
	dispatcher: "Open dispatcher invites are revoked. Revoke any API key that they have seen.",
};

function AccessButton({ member: { id, name, role, deactivatedAt } }) {
	const deactivate = useAction(userId => api.post(`/users/${userId}/deactivate`), {
		question: {
			title: `Deactivate ${name}?`,
			message: `They are signed out at once, and their records stay. ${LEFT_TO_DO[role]}`,
			yes: "Deactivate",
			danger: true,
		},
		success: `${name} is deactivated`,
	});
	const reactivate = useAction(userId => api.post(`/users/${userId}/reactivate`), {
		success: `${name} can sign in again`,
	});
	const [label, { run, busy }] = deactivatedAt ? ["Reactivate", reactivate] : ["Deactivate", deactivate];
	if (useUser().id === id) return <Text tone="muted">You</Text>;
	// The id is fixed at the press, since the list may give this row to another member while the question is open.
	return <Button label={label} aria-label={`${label} ${name}`} busy={busy} onPress={() => run(id)} />;
}

const renderPerson = ({ name, email }) => (
	<Row gap={12}>
		<Initials name={name} />
		<Stack grow gap={2}>
			<TwoLines title={name} detail={email} />
		</Stack>
	</Row>
);

const renderRole = ({ role }) => (
	<Pill label={ROLE_LABELS[role]} tone={role === "dispatcher" ? "blue" : "muted"} />
);

const COLUMNS = [
	{ title: "Name", flex: 3, align: "stretch", render: renderPerson },
	{ title: "Role", render: renderRole },
	{ title: "Access", align: "right", render: member => <AccessButton member={member} /> },
];

const renderCard = member => (
	<>
		{renderPerson(member)}
		<Row spread wrap>
			{renderRole(member)}
			<AccessButton member={member} />
		</Row>
	</>
);

export function TeamScreen({ navigation }) {
	const [q, setQ] = useState();
	const [status, setStatus] = useState("active");
	return (
		<Screen
			back
			fixed
			title="Team"
			actions={
				<Button kind="primary" icon="add" label="Invite" onPress={() => navigation.navigate("Invites")} />
			}
		>
			<FilterBar
				search={{ label: "Search the team", onSearch: setQ }}
				label="Status"
				options={STATUSES}
				value={status}
				onChange={setStatus}
			/>
			<RecordList
				query={usePages("/users", { q, status })}
				columns={COLUMNS}
				renderCard={renderCard}
				empty={q ? NO_MATCH : NONE_DEACTIVATED}
			/>
		</Screen>
	);
}
