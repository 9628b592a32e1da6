import { useAction } from "../../hooks/useAction";
import { api } from "../../services/api";
import { Button } from "../Button";

export function RetryNoticeButton({ noticeId }) {
	const { run, busy } = useAction(() => api.post(`/notices/${noticeId}/retry`), {
		success: "Sending it again",
	});
	return <Button label="Try again" busy={busy} onPress={run} />;
}
