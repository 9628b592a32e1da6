import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Customer = defineRecord("customers", {
	name: DataTypes.TEXT,
	email: DataTypes.TEXT,
	noticeEmail: DataTypes.TEXT,
	policy: DataTypes.JSONB,
	noticesOn: DataTypes.BOOLEAN,
	noticesSince: DataTypes.DATE,
	noticeLeadMinutes: DataTypes.INTEGER,
	claimWindowHours: DataTypes.INTEGER,
});
