import { sequelize } from "../config/database.js";

const onOwnLoad = table => driver =>
	`EXISTS (SELECT FROM public.loads own WHERE own.id = ${table}.load_id AND own.driver_id = ${driver})`;

// A table that is not listed here is closed to drivers.
const DRIVER_ROWS = {
	companies: () => "true",
	users: driver => `users.id = ${driver}`,
	sessions: driver => `sessions.user_id = ${driver}`,
	loads: driver => `loads.driver_id = ${driver}`,
	stops: onOwnLoad("stops"),
	stop_events: onOwnLoad("stop_events"),
	documents: onOwnLoad("documents"),
	notices: onOwnLoad("notices"),
	facilities: driver =>
		`EXISTS (SELECT FROM public.stops visit WHERE visit.facility_id = facilities.id AND ${onOwnLoad("visit")(driver)})`,
};

/** The SQL condition for the rows of a table that an actor may reach. */
export function visibleRows(table, { id, companyId, role }) {
	const inCompany = `${table}.${table === "companies" ? "id" : "company_id"} = ${sequelize.escape(companyId)}`;
	if (role !== "driver") return inCompany;
	return `${inCompany} AND ${DRIVER_ROWS[table]?.(sequelize.escape(id)) ?? "false"}`;
}
