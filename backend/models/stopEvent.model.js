import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const StopEvent = defineRecord("stop_events", {
	loadId: DataTypes.UUID,
	stopId: DataTypes.UUID,
	kind: DataTypes.TEXT,
	at: DataTypes.DATE,
	source: DataTypes.TEXT,
	estimated: DataTypes.BOOLEAN,
	distanceM: DataTypes.INTEGER,
	accuracyM: DataTypes.INTEGER,
	mocked: DataTypes.BOOLEAN,
	fence: DataTypes.JSON,
	clockSkewMs: DataTypes.BIGINT,
	receivedAt: DataTypes.DATE,
});
