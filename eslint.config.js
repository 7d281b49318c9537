import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const DEVELOPMENT_WORKSPACES = ['dev', 'test', 'bench'];
const EXCLUDED_PACKAGES = ['date-fns-tz', 'expo-constants', 'expo-file-system'];

function restrictImports(files, forbiddenWorkspaces, extraPatterns = []) {
  const workspacePattern = {
    regex: `^(@milepost/|(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`,
    message: 'Imports between workspaces run one way; see docs/architecture.md.',
  };
  const options = { paths: EXCLUDED_PACKAGES, patterns: [workspacePattern, ...extraPatterns] };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.output/', '**/.data/'] },
  js.configs.recommended,
  {
    files: ['**/*.js', '**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals['shared-node-browser'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{server,dev,test,bench,.ci}/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['console/**', 'dev/{app,docs}/**', 'test/browser/**', 'bench/screens/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  { files: ['app/index.js'], languageOptions: { globals: { process: 'readonly' } } },
  {
    files: ['app/src/**'],
    ignores: ['app/src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from constants/theme.js.',
        },
      ],
    },
  },
  restrictImports(['rules/**'], [...DEVELOPMENT_WORKSPACES, 'app', 'console', 'server']),
  restrictImports(['server/**'], [...DEVELOPMENT_WORKSPACES, 'app', 'console']),
  restrictImports(['console/**'], [...DEVELOPMENT_WORKSPACES, 'app', 'server']),
  restrictImports(['app/**'], [...DEVELOPMENT_WORKSPACES, 'console', 'server']),
  restrictImports(
    ['app/src/**'],
    [...DEVELOPMENT_WORKSPACES, 'console', 'server'],
    [
      {
        regex: '^(react-native-maps$|(\\.\\./)+native/)',
        message: 'Only app/index.js imports the map adapter.',
      },
    ],
  ),
];
