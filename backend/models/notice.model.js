import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Notice = defineRecord("notices", {
	loadId: DataTypes.UUID,
	stopId: DataTypes.UUID,
	kind: DataTypes.TEXT,
	status: DataTypes.TEXT,
	customerId: DataTypes.UUID,
	recipient: DataTypes.TEXT,
	copiedTo: DataTypes.TEXT,
	note: DataTypes.TEXT,
	createdAt: DataTypes.DATE,
	sentAt: DataTypes.DATE,
});
