const [project] = require("../../jest.config").projects;

module.exports = { ...project, rootDir: "../..", testMatch: ["**/writeFixture.js"], testTimeout: 120_000 };
