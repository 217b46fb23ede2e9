const ES_MODULES = [
  ".*react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "uuid",
  "standard-navigation",
  "@exodus/bytes",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULES.join("|")}))`,
  "/node_modules/@react-native/babel-preset/",
  "wa-sqlite/wa-sqlite\\.js$",
];

// Screens (*.test.tsx) run once as each phone.
const phone = (platform) => {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  delete preset.passWithNoTests;
  return {
    ...preset,
    // React Native's animation timers outlive a test file, and would each print a warning.
    testEnvironmentOptions: {
      ...preset.testEnvironmentOptions,
      globalsCleanup: "off",
    },
    transform: {
      ...preset.transform,
      "\\.db$": require.resolve("jest-expo/src/preset/assetFileTransformer.js"),
    },
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transformIgnorePatterns,
  };
};

// Plain TypeScript (*.test.ts) needs no phone.
const logic = {
  displayName: "logic",
  testMatch: ["**/*.test.ts"],
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 120000,
  projects: [logic, phone("ios"), phone("android")],
};
