const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@orpc",
  "@rn-primitives",
  "@shopify/flash-list",
  "nativewind",
  "burnt",
];

const projectFor = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform["\\.[jt]sx?$"];
  const babel = [transformer, { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/testing/*.test.tsx"],
    transform: { "\\.mjs$": babel, "\\.[jt]sx?$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
    moduleNameMapper: { "^@/(.*)": "<rootDir>/$1", "\\.css$": "<rootDir>/testing/no-styles.ts" },
    setupFiles: ["<rootDir>/testing/native-modules.ts"],
  };
};

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  globalSetup: "<rootDir>/testing/start-demo.js",
  globalTeardown: "<rootDir>/testing/stop-demo.js",
  testTimeout: 180_000,
  // The query cache's timers outlive the tests by design.
  forceExit: true,
};
