import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Claim = defineRecord("claims", {
	loadId: DataTypes.UUID,
	number: DataTypes.INTEGER,
	status: DataTypes.TEXT,
	cents: DataTypes.BIGINT,
	paidCents: DataTypes.BIGINT,
	createdAt: DataTypes.DATE,
	sentAt: DataTypes.DATE,
	paidAt: DataTypes.DATE,
});
