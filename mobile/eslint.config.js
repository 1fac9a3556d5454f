const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** The directories of src/, from top to bottom. Each imports only its own layer and lower ones. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["services"],
  ["stores"],
  ["lib", "theme"],
  ["types"],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: `Imports point one way: ${LAYERS.map((layer) => layer.join(" and ")).join(" > ")}.`,
}));

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`;

const colorLiteral = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: "Take colors from src/theme.",
};

const developmentBranch = {
  selector:
    "Identifier[name='__DEV__'], BinaryExpression[left.property.name='OS'][right.value='web']",
  message: "Pass a stand-in from the dev entry instead of branching in src/.",
};

const MISSING_API_MESSAGE =
  "Jest and the browser preview support this API, but Hermes and React Native may not.";

const missingProperties = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Response", property: "json" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: MISSING_API_MESSAGE }));

const missingGlobals = [
  "crypto",
  "document",
  "localStorage",
  "location",
  "navigator",
  "window",
].map((name) => ({ name, message: MISSING_API_MESSAGE }));

const branchInTest = {
  selector:
    "CallExpression:matches([callee.name=/^(it|test)$/], [callee.callee.object.name=/^(it|test)$/]) " +
    ":matches(IfStatement, SwitchStatement, ForStatement, ForOfStatement, WhileStatement)",
  message: "A test body has no loop or condition. Use test.each or a helper.",
};

module.exports = defineConfig([
  globalIgnores(["**/.expo", "android", "ios", "dist", "src/types/api.ts"]),
  expoConfig,
  {
    rules: {
      "max-lines": ["error", 300],
      // tsc checks the same, and these rules parse every imported package.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./index.ts", "./src"],
              from: ["./dev", "./screenshots", "./test"],
              message: "The release imports no development code.",
            },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        ...["lucide-react-native", "lucide-react-native/icons"].map((name) => ({
          name,
          allowTypeImports: true,
          message: "Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB.",
        })),
        { name: "@expo-google-fonts/dm-sans", message: "Import one weight; the barrel adds all." },
      ],
      "no-restricted-globals": ["error", ...missingGlobals],
      "no-restricted-properties": ["error", ...missingProperties],
      "no-restricted-syntax": ["error", colorLiteral, developmentBranch],
    },
  },
  {
    files: ["src/theme/**/*.{ts,tsx}"],
    rules: { "no-restricted-syntax": ["error", developmentBranch] },
  },
  {
    files: ["test/**/*.{ts,tsx}"],
    rules: { "no-restricted-syntax": ["error", branchInTest] },
  },
  {
    // Jest hoists `jest.mock` above the imports, so its factories must use `require`.
    files: ["test/setup.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
