import { createContext, useContext } from "react";
import { FormProvider } from "react-hook-form";

const SubmitContext = createContext();

export const useSubmit = () => useContext(SubmitContext);

/** Gives a form from `useApiForm` to the fields and the SubmitBar inside. */
export const Form = ({ form: { submit, ...form }, children }) => (
	<FormProvider {...form}>
		<SubmitContext value={submit}>{children}</SubmitContext>
	</FormProvider>
);
