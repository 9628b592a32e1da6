import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Load = defineRecord("loads", {
	reference: DataTypes.TEXT,
	driverId: DataTypes.UUID,
	dispatcherId: DataTypes.UUID,
	customerId: DataTypes.UUID,
	customerReference: DataTypes.TEXT,
	contactName: DataTypes.TEXT,
	contactEmail: DataTypes.TEXT,
	policy: DataTypes.JSONB,
	status: DataTypes.TEXT,
	revision: DataTypes.INTEGER,
	createdAt: DataTypes.DATE,
	updatedAt: DataTypes.DATE,
	changedIn: DataTypes.BIGINT,
	deliveredAt: DataTypes.DATE,
	completedAt: DataTypes.DATE,
	cancelledAt: DataTypes.DATE,
	closedAt: DataTypes.DATE,
	detentionMinutesTotal: DataTypes.BIGINT,
	detentionCentsTotal: DataTypes.BIGINT,
	unclaimedCents: DataTypes.BIGINT,
	paperworkAskedAt: DataTypes.DATE,
});
