import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Session = defineRecord("sessions", {
	userId: DataTypes.UUID,
	tokenHash: DataTypes.TEXT,
	expiresAt: DataTypes.DATE,
});
