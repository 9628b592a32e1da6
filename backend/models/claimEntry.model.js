import { DataTypes } from "sequelize";
import { defineRecord } from "./defineRecord.js";

export const ClaimEntry = defineRecord("claim_entries", {
	claimId: DataTypes.UUID,
	kind: DataTypes.TEXT,
	cents: DataTypes.BIGINT,
	note: DataTypes.TEXT,
	recipient: DataTypes.TEXT,
	copiedTo: DataTypes.TEXT,
	mailStatus: DataTypes.TEXT,
	userId: DataTypes.UUID,
	at: DataTypes.DATE,
	enteredAt: DataTypes.DATE,
});
