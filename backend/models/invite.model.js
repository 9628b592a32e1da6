import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Invite = defineRecord("invites", {
	code: DataTypes.TEXT,
	role: DataTypes.TEXT,
	expiresAt: DataTypes.DATE,
	usedBy: DataTypes.UUID,
});
