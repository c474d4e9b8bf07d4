const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const IMPORT_ZONES = [
  {
    target: ["./src", "./index.js"],
    from: ["./dev", "./test", "./e2e", "./server"],
    message: "Production code must not depend on development, test or server code.",
  },
  {
    target: "./dev",
    from: ["./test", "./e2e", "./server"],
    message: "The development entry must not depend on test or server code.",
  },
  {
    target: "./src/components",
    from: ["./src/app", "./src/store"],
    message: "Components receive data and callbacks as props.",
  },
  {
    target: "./src/!(services)/**",
    from: "./src/services/device",
    message: "Only entry points import device adapters. Read them with useServices().",
  },
];

const MISSING_HERMES_APIS = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Promise", property: "withResolvers" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "src/generated",
    "android",
    "ios",
    "test-results",
    "**/dist",
    "**/.expo",
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "import/default": "error",
      "import/named": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "max-lines": ["error", 300],
      "no-unused-vars": ["error", { args: "after-used", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "document", "localStorage", "window"],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: "Hermes does not implement it." })),
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/styles/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Use a theme colour token." },
      ],
    },
  },
  { files: ["test/**"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.config.js", "config/**", "scripts/**", "e2e/**"],
    languageOptions: { globals: globals.node },
  },
  // The `use` callback of a Playwright fixture is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
