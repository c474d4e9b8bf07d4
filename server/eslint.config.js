import js from "@eslint/js";
import globals from "globals";

const DEVELOPMENT_IMPORTS = {
  group: ["**/dev/**", "**/test/**", "**/bench/**"],
  message: "Production code must not import development code.",
};
const ADAPTER_IMPORTS = {
  group: ["**/adapters/**"],
  message: "Only entry points import adapters; modules receive them as dependencies.",
};

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "max-lines": ["error", 300],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "no-var": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/config.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "process", property: "env", message: "Read settings in config.js." },
      ],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS] }],
    },
  },
  {
    files: ["src/main.js", "src/adapters/**", "scripts/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
];
