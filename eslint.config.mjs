import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@invertase/*',
  '@mhpdev/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@react-native-google-signin/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-iap',
  'react-native-linear-gradient',
  'react-native-modal-datetime-picker',
  'react-native-nitro-sound',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-video',
];

const NO_DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|e2e)/|^react-native-web|^react-dom',
  message: 'Release code must not import development or test code.',
};

const NO_NATIVE_CODE = [
  {group: NATIVE_LIBRARIES, message: 'Get this capability from useServices().'},
  {regex: '^\\..*/native/', message: 'Only entry files import src/services/native.'},
];

const NO_ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/NAME': the barrel adds 2 MB to each bundle.",
};

const NO_DATE_BARREL = {
  name: 'date-fns',
  allowTypeImports: true,
  message: "Import 'date-fns/NAME': the barrel adds 0.3 MB to each bundle.",
};

/** Returns the import rule for `files`, which must not import the `src` directories named. */
function restrictImports(files, higherLayers) {
  const layerPatterns = higherLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    message: `src/${layer} is a higher layer than this file.`,
  }));
  const patterns = [NO_DEVELOPMENT_CODE, ...NO_NATIVE_CODE, ...layerPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {paths: [NO_ICON_BARREL, NO_DATE_BARREL], patterns}],
    },
  };
}

const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Use a colour token from src/theme.',
};

// A browser renders such text, but React Native throws.
const NO_RAW_TEXT = {
  selector: 'JSXElement[openingElement.name.name!=/(Text|TSpan)$/] > JSXText[value=/\\S/]',
  message: 'Text must be inside a <Text> element.',
};

const NO_WEB_BRANCH = {
  selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
  message: 'Browser behaviour belongs in a service implementation under dev/.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'content', 'build', 'test-results', '**/schema.d.ts']),
  javascript.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', NO_COLOR_LITERAL, NO_RAW_TEXT, NO_WEB_BRANCH],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], []),
  restrictImports(['src/{components,hooks}/**/*.{ts,tsx}'], ['screens']),
  restrictImports(['src/{api,store,sync}/**/*.{ts,tsx}'], ['screens', 'components', 'hooks']),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    ['screens', 'components', 'hooks', 'store', 'sync'],
  ),
  {
    files: ['src/services/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [NO_DEVELOPMENT_CODE]}]},
  },
  {
    files: ['e2e/**/*.ts'],
    languageOptions: {globals: {...globals.node, ...globals.browser, NodeJS: 'readonly'}},
    rules: {
      // Playwright reads a fixture's dependencies from this pattern, even when there are none.
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      // tsc skips these files, and `npm test` does not run the screenshot scenarios.
      'no-undef': 'error',
    },
  },
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
);
