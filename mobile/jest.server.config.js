const { projects, testTimeout } = require("./jest.config");

// The contract and integration tests, which need Django, MySQL and Redis.
module.exports = {
  ...projects[0],
  displayName: "server",
  testMatch: ["<rootDir>/test/{contract,integration}/**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: [...projects[0].setupFilesAfterEnv, "<rootDir>/test/django/setup.ts"],
  globalSetup: "<rootDir>/test/django/start-server.ts",
  globalTeardown: "<rootDir>/test/django/stop-server.ts",
  // The files share one database.
  maxWorkers: 1,
  testTimeout,
};
