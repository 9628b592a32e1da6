import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const PhotoUsage = defineRecord("photo_usage", { bytes: DataTypes.BIGINT });
