import bcrypt from "bcryptjs";

export const hashPassword = ({ password, cost }) => bcrypt.hashSync(password, cost);

export function verifyPassword({ password, passwordHash, cost }) {
	if (passwordHash) return bcrypt.compareSync(password, passwordHash);
	// An unknown account takes as long as a known one, so timing does not reveal which exist.
	hashPassword({ password, cost });
	return false;
}
