const path = require("node:path");

// Expo's own fetch needs a native module, and is a silent no-op under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// No sample center is in this zone, so code that formats with the phone's zone fails its tests.
process.env.TZ = "America/New_York";

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: [
      // These need the real server, and run through jest.server.config.js.
      "<rootDir>/test/(contract|integration)/",
      `\\.(?!${platform})(android|ios)\\.test\\.`,
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/mocks/stylesheet.ts",
      "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also transforms and loads every route.
  testTimeout: 60_000,
  // A worker retains memory from each test file, and would exhaust Node's heap over the suite.
  workerIdleMemoryLimit: "1GB",
};
