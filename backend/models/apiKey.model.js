import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const ApiKey = defineRecord("api_keys", {
	name: DataTypes.TEXT,
	tokenHash: DataTypes.TEXT,
	ending: DataTypes.TEXT,
	createdAt: DataTypes.DATE,
	lastUsedAt: DataTypes.DATE,
});
