import { createContext, useCallback, useContext, useState } from "react";
import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";

const ConfirmContext = createContext();

/**
 * `await confirm({title, message, yes, no?, danger?})` gives true or false.
 * Don't ask while a Sheet is open: iOS shows no second modal beside the first.
 */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
	const [question, setQuestion] = useState(null);
	const confirm = useCallback(asked => new Promise(resolve => setQuestion({ ...asked, resolve })), []);

	function answer(agreed) {
		setQuestion(null);
		question.resolve(agreed);
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{question && (
				<Sheet title={question.title} onClose={() => answer(false)}>
					<Text tone="muted">{question.message}</Text>
					<Button
						kind={question.danger ? "danger" : "primary"}
						label={question.yes}
						onPress={() => answer(true)}
					/>
					<Button label={question.no ?? "Not now"} onPress={() => answer(false)} />
				</Sheet>
			)}
		</ConfirmContext>
	);
}
