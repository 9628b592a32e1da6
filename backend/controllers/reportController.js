import { pageOfReport, periodTotals } from "../services/reports/reportService.js";
import { usualWait } from "../services/reports/usualWait.js";

export const by =
	name =>
	({ scope, query }) =>
		pageOfReport(scope, name, query);
export const totals = ({ scope, query }) => periodTotals(scope, query);
export const wait = ({ scope, id }) => usualWait(scope, id);
