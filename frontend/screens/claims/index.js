import { ClaimScreen } from "./ClaimScreen";
import { ClaimsScreen } from "./ClaimsScreen";
import { CompanyScreen } from "./CompanyScreen";

export const claimScreens = {
	Claims: { component: ClaimsScreen, path: "claims", icon: "receipt", tab: true },
	Claim: { component: ClaimScreen, path: "claims/:claimId", section: "Claims" },
	Company: { component: CompanyScreen, path: "settings/company", section: "Settings" },
};
