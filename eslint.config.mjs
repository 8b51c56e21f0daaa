import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**/*.{spec,screens}.ts"];

/** A module may import its own layer and those below it. */
const LAYERS = [
  "App.tsx",
  "navigation",
  "screens",
  "components",
  "hooks",
  "contexts",
  "runtime.ts",
  "store",
  "sync",
  "database",
  "api",
  "services",
  "domain",
  "theme.ts",
].map(name => `mobile/src/${name}`);

/** Modules that hold only types, which every layer may name. */
const SHARED_TYPES = {
  "mobile/src/api": ["./generated"],
  "mobile/src/navigation": ["./routes.ts"],
};

/** Code that runs in the preview and in Jest, but not on a phone. */
const BROWSER_ONLY_SYNTAX = [
  "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted)$/]",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  // Iterator helpers, such as `map.values().filter(...)`.
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]",
  "Literal[regex.flags=/v/]",
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  from: layer,
  target: LAYERS.slice(index + 1),
  except: SHARED_TYPES[layer],
}));

export default defineConfig(
  // The server has its own configuration.
  globalIgnores(["server/", "**/dist/", "**/.expo/", "mobile/src/api/generated/", "test-results/"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "mobile/tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    linterOptions: { reportUnusedDisableDirectives: "error" },
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["mobile/index.ts", "mobile/src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "no-restricted-globals": ["error", "window", "document", "localStorage", "crypto"],
      "no-restricted-syntax": [
        "error",
        ...BROWSER_ONLY_SYNTAX.map(selector => ({ selector, message: "Hermes lacks this API." })),
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { from: "mobile/dev", target: ["mobile/src", "mobile/index.ts"] },
            {
              from: "mobile/src/services/native",
              target: LAYERS.filter(layer => !layer.endsWith("/services")),
            },
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "axios"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the time as a parameter." },
      ],
    },
  },
);
