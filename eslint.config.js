import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MOBILE_SOURCE = './apps/mobile/src';

/** Each layer may import its own directories and those of later layers. */
const MOBILE_LAYERS = [['app'], ['features'], ['sync'], ['database', 'services', 'ui', 'i18n']];

const importZones = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `${MOBILE_SOURCE}/${directory}`),
    from: MOBILE_LAYERS.slice(0, index + 1)
      .flat()
      .map((directory) => `${MOBILE_SOURCE}/${directory}`),
  })),
  { target: './packages', from: './apps' },
  { target: './packages/domain', from: ['./packages/foods', './packages/vision'] },
  { target: './packages/foods', from: './packages/vision' },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: ['./apps/server', './packages/vision'] },
  { target: MOBILE_SOURCE, from: ['./apps/mobile/dev', './apps/mobile/test', './test'] },
  { target: './apps/server/src', from: ['./apps/server/dev', './apps/server/test', './test'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PLATFORM_MODULES = ['expo', 'expo-*', 'expo/*', '@expo/*', 'react', 'react-*'];

/** Node and Chromium have these, so no test would notice one. Not every release of Hermes has them. */
const HERMES_MESSAGE = 'Phone builds run on Hermes, where this API can be missing.';
const NON_HERMES_GLOBALS = [
  ...['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'Temporal', 'WebAssembly'],
  ...[
    'Buffer',
    'crypto',
    'document',
    'indexedDB',
    'localStorage',
    'location',
    'navigator',
    'sessionStorage',
    'window',
  ],
];
const NON_HERMES_METHODS = [
  ...[
    'toReversed',
    'toSorted',
    'toSpliced',
    'with',
    'toArray',
    'isWellFormed',
    'toWellFormed',
    'formatRange',
  ],
  ...[
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ],
];
const NON_HERMES_PROPERTIES = [
  ...NON_HERMES_METHODS.map((property) => ({ property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Promise', allowProperties: ['all', 'allSettled', 'any', 'race', 'reject', 'resolve'] },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.data/', 'test-results/', '**/migrations/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: import.meta.dirname } } },
    rules: {
      'no-empty': 'error',
      // Playwright requires an object pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules), {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    }),
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{apps,packages,benchmarks,scripts}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/{domain,foods}/src/**/*.ts'],
    ignores: [
      ...TEST_FILES,
      '**/*.web.{ts,tsx}',
      '**/test/**',
      'packages/foods/src/{catalog,meals,node,usda}/**',
    ],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NON_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NON_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['apps/mobile/src/{sync,database}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: PLATFORM_MODULES, message: 'Sync and the repositories must run under Node.' }],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A phone cannot render a string outside Text, although a browser does.',
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...PLATFORM_MODULES, 'node:*'], message: 'The domain package has no I/O.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the current time as a parameter.',
        },
      ],
    },
  },
);
