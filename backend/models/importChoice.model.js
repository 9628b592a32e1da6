import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const ImportChoice = defineRecord("import_choices", { key: DataTypes.TEXT, value: DataTypes.JSONB });
