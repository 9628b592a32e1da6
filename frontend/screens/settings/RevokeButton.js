import { IconButton } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { api } from "../../services/api";

export function RevokeButton({ path, name, consequence, success }) {
	const question = { title: `Revoke ${name}?`, message: consequence, yes: "Revoke", danger: true };
	const { run, busy } = useAction(api.delete, { question, success });
	return (
		<IconButton
			icon="trash-outline"
			tone="red"
			label={`Revoke ${name}`}
			disabled={busy}
			onPress={() => run(path)}
		/>
	);
}
