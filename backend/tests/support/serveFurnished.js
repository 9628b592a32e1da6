// Forked by the phone tests, which can't load the server's modules themselves.
import { furnishedCarrier } from "./furnishedCarrier.js";
import { productionSite } from "./productionSite.js";

const site = await productionSite();
process.once("disconnect", site.close);
process.send(await furnishedCarrier((await site.start()).url));
