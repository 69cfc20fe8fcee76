const { nodeProject } = require("./test/jest/projects");

module.exports = {
  ...nodeProject,
  testMatch: ["<rootDir>/__tests__/integration/**/*.test.ts"],
  testTimeout: 90_000,
  maxWorkers: 2,
};
