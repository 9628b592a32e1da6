import { useIsWide } from "../hooks/useIsWide";
import { Button } from "./Button";

/** A secondary action in a screen's header. At phone width it shows only its icon. */
export const HeaderButton = ({ label, ...button }) => (
	<Button aria-label={label} label={useIsWide() ? label : undefined} {...button} />
);
