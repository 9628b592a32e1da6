import { dotted, formatMinutes, formatMoney } from "@docktally/rules/format";
import { useState } from "react";
import { Button } from "../../components/Button";
import { claimWindowLabel } from "../../components/customers/claimWindowLabel";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { FilterBar } from "../../components/lists/FilterBar";
import { RecordList } from "../../components/lists/RecordList";
import { TwoLines } from "../../components/lists/Table";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { usePages } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";

const VIEWS = [{ label: "All" }, { label: "Incomplete", value: "incomplete" }];
const NO_ADDRESS = "Add an e-mail address to send claims";

const termsOf = ({ policy }) =>
	policy
		? dotted(`${formatMinutes(policy.freeMinutes)} free`, `${formatMoney(policy.ratePerHourCents)} an hour`)
		: "No usual terms";

function Standing({ customer: { email, noticesOn } }) {
	if (!email) return <Pill label="Incomplete" tone="amber" icon="alert-circle" />;
	return noticesOn ? <Pill label="Notices on" tone="green" icon="checkmark" /> : <Pill label="Notices off" />;
}

const COLUMNS = [
	{
		title: "Customer",
		flex: 2.4,
		render: ({ name, email }) => <TwoLines title={name} detail={email ?? NO_ADDRESS} />,
	},
	{ title: "Terms", flex: 2, render: termsOf },
	{ title: "Claim within", render: ({ claimWindowHours }) => claimWindowLabel(claimWindowHours) },
	{ title: "Status", render: customer => <Standing customer={customer} /> },
];

const renderCard = customer => (
	<>
		<ItemRow icon="briefcase-outline" title={customer.name} detail={customer.email ?? NO_ADDRESS} />
		<Row wrap spread>
			<Text variant="small" tone="muted">
				{termsOf(customer)}
			</Text>
			<Standing customer={customer} />
		</Row>
	</>
);

function emptyState(q, show, action) {
	if (q) return { icon: "search", title: "No match", message: "Try another name or e-mail address." };
	if (show)
		return {
			icon: "checkmark",
			tone: "green",
			title: "Nothing to complete",
			message: "Every customer has an address for claims.",
		};
	return {
		icon: "briefcase-outline",
		title: "No customers yet",
		message:
			"Add the brokers and shippers who pay you. Their terms then fill each load, and they can be told before detention starts.",
		action,
	};
}

export function CustomerListScreen({ navigation, route: { params } }) {
	const [q, setQ] = useState();
	const show = params?.show;
	const add = { icon: "add", onPress: () => navigation.navigate("NewCustomer") };
	return (
		<Screen
			fixed
			back={!useIsWide()}
			title="Customers"
			actions={<Button kind="primary" label="New customer" {...add} />}
		>
			<FilterBar
				search={{ label: "Search customers", onSearch: setQ }}
				label="Show"
				options={VIEWS}
				value={show}
				onChange={value => navigation.setParams({ show: value })}
			/>
			<RecordList
				query={usePages("/customers", { q, show })}
				columns={COLUMNS}
				renderCard={renderCard}
				onOpen={({ id }) => navigation.navigate("CustomerEditor", { customerId: id })}
				empty={emptyState(q, show, { label: "Add a customer", ...add })}
			/>
		</Screen>
	);
}
