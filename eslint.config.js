const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const UI_LAYERS = ['screens', 'navigation', 'components'];
const REACT_LAYERS = [...UI_LAYERS, 'hooks', 'store'];

const COMMON_IMPORT_RESTRICTIONS = [
  { regex: '^(\\.\\.?/)+(dev|test)/', message: 'The app must not import from dev/ or test/.' },
  { regex: '^date-fns(/locale)?$', message: 'Import date-fns per function or per locale.' },
  { regex: '^expo/fetch$', message: 'The app makes no network calls.' },
];

/** Forbids `files` to import values from the src/ directories named in `forbiddenLayers`. */
function restrictImports(files, forbiddenLayers) {
  const layerRestriction = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports run one way: screens, hooks, services, database and device, domain.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...COMMON_IMPORT_RESTRICTIONS, layerRestriction] },
      ],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['dev/public/**/*.js'],
    languageOptions: { sourceType: 'script', globals: globals.serviceworker },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommended,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: 'detect' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/prop-types': 'off',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-properties': ['error', ...NETWORK_GLOBALS.map((property) => ({ property }))],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: COMMON_IMPORT_RESTRICTIONS },
      ],
    },
  },
  restrictImports(['src/screens/**', 'src/navigation/**'], ['services', 'database', 'device']),
  restrictImports(['src/components/**'], ['screens', 'services', 'database', 'device']),
  restrictImports(['src/hooks/**', 'src/store/**'], UI_LAYERS),
  restrictImports(['src/services/**'], REACT_LAYERS),
  restrictImports(['src/database/**'], [...REACT_LAYERS, 'services', 'device']),
  restrictImports(['src/device/**'], [...REACT_LAYERS, 'services', 'database']),
  restrictImports(['src/domain/**'], [...REACT_LAYERS, 'services', 'database', 'device', 'i18n']),
);
