const { nodeProject, createPhoneProject } = require("./test/jest/projects");

module.exports = {
  // The first screen test of a run with a cold cache transforms React Native.
  testTimeout: 180_000,
  // A worker that has loaded React Native many times exits so slowly that Jest reports a leak.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/__tests__/{lib,stores,locales,webview,dev}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/__tests__/lib/device/"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
