import { useState } from "react";
import { ChooseFile } from "./ChooseFile";
import { ImportPreview } from "./ImportPreview";
import { ImportResult } from "./ImportResult";

function ImportScreen({ kind }) {
	const [{ file, saved }, setStep] = useState({});
	const startOver = () => setStep({});

	if (!file) return <ChooseFile kind={kind} onChosen={chosen => setStep({ file: chosen })} />;
	if (saved) return <ImportResult kind={kind} file={file} {...saved} onStartOver={startOver} />;
	return (
		<ImportPreview
			kind={kind}
			file={file}
			onSaved={done => setStep({ file, saved: done })}
			onStartOver={startOver}
		/>
	);
}

export const ImportLoadsScreen = () => <ImportScreen kind="loads" />;
export const ImportFacilitiesScreen = () => <ImportScreen kind="facilities" />;
