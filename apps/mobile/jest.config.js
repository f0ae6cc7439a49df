const { availableParallelism } = require("node:os");

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo",
  "lucide-react-native",
  "make-plural",
  "sonner-native",
  "standard-navigation",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro bundles these sources. The CommonJS build lacks their worklets.
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.mjs$": "babel-jest",
      "\\.tsv$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    testMatch: ["<rootDir>/__tests__/{services,screens}/**/*.test.{js,jsx}"],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testEnvironment: "<rootDir>/__tests__/support/timeZoneEnvironment.js",
      setupFiles: ["<rootDir>/__tests__/support/seedProperties.js"],
      transform: { "\\.m?jsx?$": "babel-jest" },
      testMatch: [
        "<rootDir>/__tests__/{config,db,i18n,store,theme,utils,workflows}/**/*.test.js",
      ],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
