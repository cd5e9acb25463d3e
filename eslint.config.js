import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "e2e/**", "app/jest/**"];

const DEVICE_LIBRARIES = {
  regex:
    "^(expo-(brightness|calendar|camera|clipboard|crypto|file-system|haptics|image-manipulator|image-picker|linking|localization|location|media-library|network|notifications|sharing|splash-screen|system-ui)|react-native-(maps|share)|@react-native-async-storage|@stripe|idb-keyval)(/|$)",
  message: "Only services/ and *-native-view files import device libraries.",
  allowTypeImports: true,
};
const OTHER_SIDE = {
  regex: "(^@park/|^(\\.\\./)+)(app|backend)(/|$)",
  message: "app and backend share code only through domain.",
};
const upward = (folders) => ({
  regex: `^(@/|(\\.\\./)+)(${folders.join("|")})/`,
  message: "Data flows one way: screen, hook, atom, then service or api.",
});
const forbidImports = (...patterns) => ({ "@typescript-eslint/no-restricted-imports": ["error", { patterns }] });

const CONTROLS =
  "Pressable|Touchable.*|Tappable|Button|IconButton|FAB|TextInput|TextField|Switch|Searchbar|Chip|Checkbox";
const NEEDS_A_LABEL = {
  selector: `JSXOpeningElement[name.name=/^(${CONTROLS})$/]:not(:has(> JSXAttribute[name.name=/^(label|aria-label|accessibilityLabel)$/]))`,
  message: "Give every control a label that a screen reader can say.",
};
const NEEDS_ALT_TEXT = {
  selector: `JSXOpeningElement[name.name="Image"]:has(> JSXAttribute[name.name="source"]):not(:has(> JSXAttribute[name.name=/^(alt|aria-label|aria-hidden|accessibilityLabel)$/]))`,
  message: 'Describe the picture with alt, or mark it as decoration with alt="".',
};
const NO_BARE_TEXT = {
  selector:
    "JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])",
  message: "A phone rejects text outside a Text, even a space.",
};
const NO_TEXT_AT_LOAD = {
  selector: 'CallExpression:matches([callee.name="t"], [callee.property.name="t"]):not(:function *)',
  message: "Text made when a module loads cannot follow the language. Keep the key, and call t() where it is shown.",
};
const IN_EVERY_VIEW = [NEEDS_A_LABEL, NEEDS_ALT_TEXT, NO_BARE_TEXT, NO_TEXT_AT_LOAD];
const NO_PLATFORM_CHECKS = {
  selector: 'MemberExpression[object.name="Platform"]',
  message: "No screen checks the platform: put the difference in a service or a .web twin.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.cache", "**/.expo", ".data", "app/ios", "app/android", "test-results"]),
  expo,
  { files: ["**/*.{ts,tsx}"], extends: typescript.configs.recommended },
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: "error",
      "no-empty-pattern": "error",
      // The type checker and the bundlers already prove these, and far sooner.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // ESLint's own rule finds the same without resolving every import.
      "import/no-duplicates": "off",
      "no-duplicate-imports": ["error", { allowSeparateTypeImports: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    ignores: ["app/src/**"],
    languageOptions: { globals: globals.node },
    // These protect Metro's inlining of variables, and Node reads its own.
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  {
    files: ["domain/src/**"],
    ignores: TESTS,
    rules: forbidImports(OTHER_SIDE, {
      regex: "^(node:|react|expo|@expo|@/)",
      message: "domain is pure: no React, Node or device.",
    }),
  },
  { files: ["backend/src/**"], rules: forbidImports(OTHER_SIDE) },
  {
    files: ["app/src/**"],
    ignores: TESTS,
    rules: {
      ...forbidImports(OTHER_SIDE, DEVICE_LIBRARIES),
      "no-restricted-syntax": ["error", ...IN_EVERY_VIEW],
    },
  },
  {
    files: ["app/src/components/**"],
    ignores: [...TESTS, "**/*-native-view*"],
    rules: {
      ...forbidImports(
        OTHER_SIDE,
        DEVICE_LIBRARIES,
        {
          regex: "^@/api/",
          message: "Screens reach the backend through a hook.",
          allowTypeImports: true,
        },
        upward(["navigation"]),
      ),
      "no-restricted-syntax": ["error", ...IN_EVERY_VIEW, NO_PLATFORM_CHECKS],
    },
  },
  { files: ["app/src/**/*-native-view*"], rules: forbidImports(OTHER_SIDE) },
  {
    files: ["app/src/hooks/**"],
    ignores: TESTS,
    rules: forbidImports(OTHER_SIDE, DEVICE_LIBRARIES, upward(["components", "navigation"])),
  },
  {
    files: ["app/src/atoms/**"],
    ignores: TESTS,
    rules: forbidImports(OTHER_SIDE, DEVICE_LIBRARIES, upward(["components", "hooks", "navigation"])),
  },
  {
    files: ["app/src/{api,utils,constants}/**"],
    ignores: TESTS,
    rules: forbidImports(OTHER_SIDE, DEVICE_LIBRARIES, upward(["components", "hooks", "navigation", "atoms"])),
  },
  {
    files: ["app/src/services/**"],
    ignores: TESTS,
    rules: forbidImports(OTHER_SIDE, upward(["components", "hooks", "navigation", "atoms"])),
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      "@typescript-eslint/no-explicit-any": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
);
