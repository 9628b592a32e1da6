import { clearExpiredRows } from "../services/accounts/expiredRows.js";
import { mailResetCode } from "../services/accounts/resetService.js";

export const accountTasks = { clearExpiredRows, mailResetCode };
