import { useState } from "react";
import { ChooseFile } from "./ChooseFile";
import { ImportPreview } from "./ImportPreview";
import { ImportResult } from "./ImportResult";

function ImportScreen({ kind }) {
	const [{ file, saved }, setStep] = useState({});
	// Held here, so that rows refused in the preview can be corrected without pasting them again.
	const [pasted, setPasted] = useState("");
	const startOver = () => setStep({});

	function showResult(outcome) {
		setPasted("");
		setStep({ file, saved: outcome });
	}

	if (!file)
		return (
			<ChooseFile
				kind={kind}
				pasted={pasted}
				onPaste={setPasted}
				onChosen={chosen => setStep({ file: chosen })}
			/>
		);
	if (saved) return <ImportResult kind={kind} file={file} {...saved} onStartOver={startOver} />;
	return <ImportPreview kind={kind} file={file} onSaved={showResult} onStartOver={startOver} />;
}

export const ImportLoadsScreen = () => <ImportScreen kind="loads" />;
export const ImportFacilitiesScreen = () => <ImportScreen kind="facilities" />;
