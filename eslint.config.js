import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/test/**', 'e2e/**'];

const DEV = { regex: '^@quiltday/dev|^(\\.\\./)+dev/', message: 'Shipped code must not import dev/.' };
const BARRELS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import the single module; Metro bundles the whole barrel.',
};
const REACT = {
  regex: '^(react|expo|@react-|@tanstack/)',
  message: 'This layer must not import React or Expo.',
};
const STORAGE = { regex: '^(@quiltday/storage|drizzle-orm)', message: 'This layer must not import storage.' };
const APPS = { regex: '^@quiltday/(mobile|server)', message: 'Only dev/ may import an app.' };
const CONTRACTS = { regex: '^@quiltday/contracts', message: 'Core must not import contracts.' };

function forbidLayers(...layers) {
  return {
    regex: `^\\.\\.?/(\\.\\./)*(${layers.join('|')})/`,
    message: 'Imports run one way: pages, hooks, actions, storage, core. Only entry points import services.',
  };
}

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV, APPS, BARRELS, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/ios', 'apps/mobile/android', 'test-results']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc checks imports; these rules would parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.node.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['{apps,packages}/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },

  restrictImports('{apps,packages}'),
  restrictImports('packages/core', REACT, STORAGE, CONTRACTS),
  restrictImports('packages/contracts', REACT, STORAGE),
  restrictImports('packages/storage', REACT),
  restrictImports('apps/server', REACT, STORAGE),
  restrictImports('apps/mobile/src', forbidLayers('services')),
  restrictImports('apps/mobile/src/pages', STORAGE, forbidLayers('services', 'actions')),
  restrictImports('apps/mobile/src/components', STORAGE, forbidLayers('services', 'actions', 'pages')),
  restrictImports('apps/mobile/src/{hooks,contexts}', forbidLayers('services', 'pages')),
  restrictImports(
    'apps/mobile/src/actions',
    REACT,
    forbidLayers('services', 'pages', 'hooks', 'components', 'contexts'),
  ),
  restrictImports('apps/mobile/src/services', forbidLayers('pages', 'hooks', 'actions', 'contexts')),
);
