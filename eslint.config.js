const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "stores", "lib"];

const SHIPPED_CODE_PATTERNS = [
  { group: ["~/dev/**", "~/test/**"], message: "Shipped code cannot import dev/ or test/." },
  { group: ["../**"], message: "Import from another directory with the ~/ alias." },
];
const DEVICE_PATTERN = {
  group: ["~/lib/device/**", "~/lib/ssh/ssh2-*", "~/lib/keys/private-key-parser"],
  allowTypeImports: true,
  message: "Device modules reach the app through Adapters.",
};
const REACT_PATTERN = {
  regex: "^(react|expo)($|-)",
  allowTypeImports: true,
  message: "lib/ and stores/ must run in plain Node.",
};
const ICON_ROOT_PATH = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import from lucide-react-native/icons/<name>: the package root adds every icon.",
};

function restrictImports(files, patterns) {
  const options = { paths: [ICON_ROOT_PATH], patterns: [...SHIPPED_CODE_PATTERNS, ...patterns] };
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", options] } };
}

function getUpperLayerPatterns(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => ({
    group: [`~/${upperLayer}/**`],
    message: `${layer}/ cannot import ${upperLayer}/.`,
  }));
}

function restrictLayerImports(layer, patterns) {
  return restrictImports(
    [`${layer}/**/*.{ts,tsx}`],
    [...getUpperLayerPatterns(layer), ...patterns]
  );
}

module.exports = defineConfig([
  { ignores: ["build/", "android/", "ios/", "webview/generated/", "dev/.local/", "**/.expo/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^~/" },
    rules: {
      curly: ["error", "multi-line"],
      "no-empty": "error",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc" },
          "newlines-between": "never",
        },
      ],
      // tsc covers these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  restrictLayerImports("app", [DEVICE_PATTERN]),
  restrictLayerImports("components", [DEVICE_PATTERN]),
  restrictLayerImports("hooks", [DEVICE_PATTERN]),
  restrictLayerImports("stores", [DEVICE_PATTERN, REACT_PATTERN]),
  restrictLayerImports("lib", [DEVICE_PATTERN, REACT_PATTERN]),
  restrictImports(["lib/device/**/*.{ts,tsx}", "webview/**/*.ts"], getUpperLayerPatterns("lib")),
  restrictImports(["index.ts"], []),
]);
