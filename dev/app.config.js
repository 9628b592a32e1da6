import product from "@docktally/frontend/app.config.js";

// The product's own config, whose asset paths are relative to its folder.
export default JSON.parse(JSON.stringify(product).replaceAll('"./assets/', '"../frontend/assets/'));
