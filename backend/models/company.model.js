import { DataTypes } from "sequelize";
import { sequelize } from "../config/database.js";
import { ID } from "./defineRecord.js";

export const Company = sequelize.define("companies", {
	id: ID,
	name: DataTypes.TEXT,
	address: DataTypes.TEXT,
	phone: DataTypes.TEXT,
	mcNumber: DataTypes.TEXT,
	payTo: DataTypes.TEXT,
	approved: DataTypes.BOOLEAN,
	createdAt: DataTypes.DATE,
});
