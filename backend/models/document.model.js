import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Document = defineRecord("documents", {
	loadId: DataTypes.UUID,
	stopId: DataTypes.UUID,
	type: DataTypes.TEXT,
	storageKey: DataTypes.TEXT,
	bytes: DataTypes.INTEGER,
	takenAt: DataTypes.DATE,
	uploadedAt: DataTypes.DATE,
	withdrawnAt: DataTypes.DATE,
});
