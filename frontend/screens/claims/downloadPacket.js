import { packetName } from "@docktally/rules/claimLedger";
import { api } from "../../services/api";

export const downloadPacket = claim => api.download(`/claims/${claim.id}/pdf`, packetName(claim));
