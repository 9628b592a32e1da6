import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const User = defineRecord("users", {
	role: DataTypes.TEXT,
	name: DataTypes.TEXT,
	email: DataTypes.TEXT,
	passwordHash: DataTypes.TEXT,
	pushToken: DataTypes.TEXT,
	pushSessionId: DataTypes.UUID,
	remindersOn: DataTypes.BOOLEAN,
	tracking: DataTypes.TEXT,
	deactivatedAt: DataTypes.DATE,
	createdAt: DataTypes.DATE,
});
