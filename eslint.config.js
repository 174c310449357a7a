import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.js', 'src/**'];
const NODE_FILES = ['server/**', 'scripts/**', 'dev/**', 'test/**', 'bench/**', '*.config.js'];
const SHIPPED_PATHS = ['./index.js', './App.js', './src', './domain', './server', './scripts'];

const importZones = [
  { target: SHIPPED_PATHS, from: ['./dev', './test', './bench'] },
  { target: './domain', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './src/components', from: ['./src/queries', './src/screens'] },
  { target: './server/card-reader', from: './server', except: ['./card-reader'] },
];

export default defineConfig([
  { ignores: ['dist/', '.expo/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: NODE_FILES,
    ignores: ['test/app/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: APP_FILES,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['App.js', 'src/**', 'domain/**', 'server/**'],
    ignores: ['server/index.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read the environment.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain code takes the current time as an argument.',
        },
      ],
    },
  },
]);
