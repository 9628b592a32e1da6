import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const ResetCode = defineRecord("reset_codes", {
	userId: DataTypes.UUID,
	codeHash: DataTypes.TEXT,
	expiresAt: DataTypes.DATE,
});
