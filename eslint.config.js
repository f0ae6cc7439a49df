const { readdirSync } = require("node:fs");
const path = require("node:path");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const SOURCE_DIRECTORY = path.join(__dirname, "apps/mobile/src");

const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "theme", "utils"],
  "components/common": [
    "hooks/useText.js",
    "hooks/useTheme.js",
    "theme",
    "utils",
  ],
  hooks: ["workflows", "db", "store", "i18n", "theme", "utils"],
  workflows: ["db", "utils"],
  store: ["utils"],
  db: ["utils"],
  services: ["utils"],
  i18n: ["utils"],
  theme: ["utils"],
  utils: [],
};
for (const name of readdirSync(path.join(SOURCE_DIRECTORY, "components"))) {
  ALLOWED_IMPORTS[`components/${name}`] ??= [
    "components/common",
    "hooks",
    "theme",
    "utils",
  ];
}

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: path.join(SOURCE_DIRECTORY, layer),
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowed],
}));

const devZone = {
  target: [SOURCE_DIRECTORY, path.join(__dirname, "apps/mobile/index.js")],
  from: path.join(__dirname, "dev"),
};

const MISSING_IN_HERMES = [
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { property: "toSorted" },
  { property: "formatToParts" },
].map((entry) => ({ ...entry, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "apps/mobile/{android,ios}"]),
  expoConfig,
  {
    settings: {
      "import/resolver": {
        typescript: {
          project: path.join(__dirname, "apps/mobile/jsconfig.json"),
        },
      },
    },
    rules: {
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["apps/mobile/src/**/*.{js,jsx}", "apps/mobile/index.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, devZone] },
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-globals": ["error", "document", "window", "localStorage"],
    },
  },
  {
    files: ["**/*.{js,jsx,mjs}"],
    ignores: ["apps/mobile/src/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["apps/mobile/__tests__/**/*.{js,jsx}"],
    languageOptions: { globals: { ...globals.jest, setTimeZone: "readonly" } },
  },
]);
