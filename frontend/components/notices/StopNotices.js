import { dotted } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { getCustomerNotices, NOTICE_LABELS, noticesAt } from "@docktally/rules/notices";
import { useState } from "react";
import { useUser } from "../../stores/sessionStore";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Divider, Row, Stack } from "../Layout";
import { Text } from "../Text";
import { CallSheet } from "./CallSheet";
import { RetryNoticeButton } from "./RetryNoticeButton";

const Line = ({ icon = "mail-outline", tone = "muted", title, detail, children }) => (
	<Row>
		<Icon name={icon} tone={tone} />
		<Row grow wrap rowGap={0}>
			{title && <Text variant="smallStrong">{title}</Text>}
			<Text variant="small" tone="muted">
				{detail}
			</Text>
		</Row>
		{children}
	</Row>
);

function timeAt({ arrivedAt, facility: { timeZone } }, time) {
	const sameDay = formatLocal(time, timeZone, "date") === formatLocal(arrivedAt, timeZone, "date");
	return formatLocal(time, timeZone, sameDay ? "time" : "dayTime");
}

function Notice({ stop, notice: { id, kind, status, recipient, note, sentAt } }) {
	const { tone, when } = {
		queued: { tone: "muted", when: "sending" },
		sent: { tone: "green", when: sentAt && timeAt(stop, sentAt) },
		failed: { tone: "red", when: "not sent" },
	}[status];
	return (
		<Line
			icon={kind === "call" ? "call-outline" : "mail-outline"}
			tone={tone}
			title={dotted(NOTICE_LABELS[kind], when)}
			detail={dotted(recipient, note)}
		>
			{status === "failed" && <RetryNoticeButton noticeId={id} />}
		</Line>
	);
}

function describeNoticeSetting({ customer }) {
	if (!customer) return "No customer is set, so no notices go out";
	return `Notices are ${customer.noticesOn ? "on" : "off"} for ${customer.name}`;
}

function NoticeLog({ load, stop }) {
	const [calling, setCalling] = useState(false);
	return (
		<Stack gap={10} role="group" aria-label="Notices">
			<Divider />
			{noticesAt(load, stop).map(notice => (
				<Notice key={notice.id} stop={stop} notice={notice} />
			))}
			<Line icon="notifications-outline" detail={describeNoticeSetting(load)}>
				<Button label="Note a call" onPress={() => setCalling(true)} />
			</Line>
			{calling && <CallSheet load={load} stop={stop} onClose={() => setCalling(false)} />}
		</Stack>
	);
}

function BrokerTold({ load, stop }) {
	const times = getCustomerNotices(load, stop).flatMap(({ sentAt }) => (sentAt ? timeAt(stop, sentAt) : []));
	if (!times.length) return null;
	return (
		<Stack gap={10}>
			<Divider />
			<Line detail={`Broker told at ${[...new Set(times)].join(" and ")}`} />
		</Stack>
	);
}

/** What the customer has been told about a stop, under a rule of its own, for the foot of the timeline's card. */
export function StopNotices({ load, stop }) {
	const Notices = useUser()?.role === "dispatcher" ? NoticeLog : BrokerTold;
	return stop.arrivedAt ? <Notices load={load} stop={stop} /> : null;
}
