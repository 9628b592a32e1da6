import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const Facility = defineRecord("facilities", {
	name: DataTypes.TEXT,
	address: DataTypes.TEXT,
	lat: DataTypes.DOUBLE,
	lon: DataTypes.DOUBLE,
	radiusM: DataTypes.INTEGER,
	timeZone: DataTypes.TEXT,
	approximate: DataTypes.BOOLEAN,
	pastFences: DataTypes.JSONB,
	searchText: DataTypes.TEXT,
});
