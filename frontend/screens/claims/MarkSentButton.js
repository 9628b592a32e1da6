import { Button } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { downloadPacket } from "./downloadPacket";
import { useClaimPost } from "./useClaimPost";

const QUESTION = {
	title: "Mark this claim sent?",
	message: "You get the PDF to upload or mail yourself. The claim can't be changed afterwards.",
	yes: "Mark sent",
};

export function MarkSentButton({ claim, ...button }) {
	const post = useClaimPost(claim);
	const { run, busy } = useAction(() => post("mark-sent").then(downloadPacket), {
		question: QUESTION,
		success: "Marked sent",
	});
	return <Button label="Download and mark sent" busy={busy} onPress={run} {...button} />;
}
