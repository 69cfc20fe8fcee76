/** Packages that ship only ES modules or untranspiled sources. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@?expo",
  "@?react-native",
  "@noble",
  "@shopify/flash-list",
  "birpc",
  "diff/",
  "p-limit",
  "ssh-config",
  "standard-navigation",
  "yocto-queue",
];

const baseProject = {
  roots: ["<rootDir>/__tests__"],
  moduleNameMapper: {
    "^~/(.*)$": "<rootDir>/$1",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    // Metro bundles the library's source. Babel finds no worklets in its CommonJS build.
    "^react-native-gesture-handler$": "<rootDir>/node_modules/react-native-gesture-handler/src",
    "^react-native-gesture-handler/(ReanimatedSwipeable)$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: "node",
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  setupFilesAfterEnv: ["<rootDir>/test/jest/setup-cleanup.ts"],
};

function createPhoneProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup-phone.ts"],
    testMatch: ["<rootDir>/__tests__/{app,components,hooks,lib/device}/**/*.test.{ts,tsx}"],
  };
}

module.exports = { nodeProject, createPhoneProject };
