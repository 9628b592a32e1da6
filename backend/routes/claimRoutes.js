import * as claims from "../controllers/claimController.js";
import { searchQuery } from "../schemas/basics.js";
import * as schemas from "../schemas/claimSchemas.js";
import { DISPATCHERS, OFFICE } from "./access.js";

const read = (summary, controller, query) => ({ summary, access: OFFICE, query, controller });
const change = (summary, controller, body) => ({ summary, access: DISPATCHERS, body, controller });

export const claimRoutes = {
	"GET /company": read("Read the carrier's details", claims.company),
	"PATCH /company": change("Set the carrier's details", claims.editCompany, schemas.companyBody),

	"GET /claims": read("List claims", claims.list, schemas.claimQuery),
	"GET /claims/ready": read("List the loads that are ready to claim", claims.ready, searchQuery),
	"GET /claims/totals": read("Total what is unclaimed, unpaid by age, and paid", claims.totals),
	"GET /exports/claims.csv": read("Export the ledger as CSV", claims.exportLedger, schemas.ledgerExportQuery),
	"GET /claims/:id": read("Read a claim with its record and ledger", claims.read),
	"GET /claims/:id/pdf": read("Download a claim's packet", claims.pdf),

	"POST /claims": { ...change("Draft a closed load's claim", claims.draft, schemas.claimBody), status: 201 },
	"POST /claims/:id/times": change("Correct a stop's times", claims.correct, schemas.timesCorrectionBody),
	"POST /claims/:id/terms": change("Correct the terms", claims.correct, schemas.termsCorrectionBody),
	"POST /claims/:id/ask-driver": change("Ask for missing paperwork", claims.askDriver, schemas.moveBody),
	"POST /claims/:id/send": change("Freeze the packet and mail it", claims.send, schemas.mailBody),
	"POST /claims/:id/mark-sent": change("Freeze the packet, for a portal", claims.markSent, schemas.moveBody),
	"POST /claims/:id/follow-up": change("Mail a reminder to pay", claims.followUp, schemas.mailBody),
	"POST /claims/:id/status": change("Approve, dispute, write off or void", claims.mark, schemas.statusBody),
	"POST /claims/:id/payments": change("Record a payment", claims.pay, schemas.paymentBody),
	"POST /claims/:id/undo-payment": change("Undo the last payment", claims.unpay, schemas.moveBody),
};
