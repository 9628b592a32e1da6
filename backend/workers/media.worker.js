// The tasks of the child processes that handle photos and PDFs.
import sharp from "sharp";
import { bindLifetimeToParent } from "./bindLifetimeToParent.js";

export { encodePhoto } from "../services/documents/photoEncoding.js";
export { drawPacket } from "../services/packet/drawPacket.js";
export { shrinkPhoto } from "../services/packet/shrinkPhoto.js";

// Each photo is decoded once, so a cache would only hold memory.
sharp.cache(false);
bindLifetimeToParent();
