import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Stop = defineRecord("stops", {
	loadId: DataTypes.UUID,
	seq: DataTypes.INTEGER,
	type: DataTypes.TEXT,
	facilityId: DataTypes.UUID,
	appointmentAt: DataTypes.DATE,
	appointmentEndAt: DataTypes.DATE,
	status: DataTypes.TEXT,
	arrivedAt: DataTypes.DATE,
	checkedInAt: DataTypes.DATE,
	atDoorAt: DataTypes.DATE,
	departedAt: DataTypes.DATE,
	offSiteAt: DataTypes.DATE,
	arrivalSource: DataTypes.TEXT,
	departureSource: DataTypes.TEXT,
	arrivalEstimated: DataTypes.BOOLEAN,
	departureEstimated: DataTypes.BOOLEAN,
	facilityThen: DataTypes.JSON,
	detentionMinutes: DataTypes.BIGINT,
	detentionCents: DataTypes.BIGINT,
});
