const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const TESTS = ["**/*.test.*", "test/**", "e2e/**"];

// Each layer may import only the layers after it.
const LAYERS = ["navigation", "screens", "components", "styles", "utils"];
const importsRunOneWay = LAYERS.map((layer, depth) => ({
  target: layer,
  from: [...LAYERS.slice(0, depth), "scripts", "bench", "e2e", "test"],
  message: `Imports run ${LAYERS.join(" → ")}.`,
}));

module.exports = defineConfig([
  {
    ignores: ["dist", "dist-phones", ".expo", "ios", "android", "test-results"],
  },
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "import/no-restricted-paths": ["error", { zones: importsRunOneWay }],
    },
  },
  {
    files: ["utils/**"],
    ignores: [...TESTS, "utils/device/**", "utils/database/connections.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react-|@expo)",
              message:
                "Only utils/device and the database connections use native libraries.",
            },
          ],
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's mock factories may only load modules with require.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
