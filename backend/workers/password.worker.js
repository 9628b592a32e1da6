import bcrypt from "bcryptjs";

const COST = 11;

export const hash = ({ password }) => bcrypt.hashSync(password, COST);

export function matches({ password, passwordHash }) {
	if (passwordHash) return bcrypt.compareSync(password, passwordHash);
	// An unknown address costs as much as a known one, so timing reveals no accounts.
	hash({ password });
	return false;
}
