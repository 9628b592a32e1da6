import { mailClaim } from "../services/claims/claimDelivery.js";

export const claimTasks = { mailClaim };
