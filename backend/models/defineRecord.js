import { DataTypes } from "sequelize";
import { sequelize } from "../config/database.js";

export const ID = { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };

/** A model whose rows belong to a company. Defaults and constraints live in the migrations. */
export const defineRecord = (table, attributes, options) =>
	sequelize.define(table, { id: { ...ID }, companyId: DataTypes.UUID, ...attributes }, options);
