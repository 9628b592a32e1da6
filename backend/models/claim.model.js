import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Claim = defineRecord("claims", {
	loadId: DataTypes.UUID,
	number: DataTypes.INTEGER,
	status: DataTypes.TEXT,
	revision: DataTypes.INTEGER,
	cents: DataTypes.BIGINT,
	customerId: DataTypes.UUID,
	customerReference: DataTypes.TEXT,
	searchText: DataTypes.TEXT,
	paidCents: DataTypes.BIGINT,
	corrections: DataTypes.JSONB,
	replaces: DataTypes.INTEGER,
	frozen: DataTypes.JSON,
	packetKey: DataTypes.TEXT,
	packetBytes: DataTypes.INTEGER,
	mailFailed: DataTypes.BOOLEAN,
	createdAt: DataTypes.DATE,
	sentAt: DataTypes.DATE,
	paidAt: DataTypes.DATE,
});
