import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const OfficeReminder = defineRecord("office_reminders", {
	stopId: DataTypes.UUID,
	kind: DataTypes.TEXT,
});
