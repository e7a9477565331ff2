const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

/** The layers of app/, top to bottom. A layer imports only from the layers after it. */
const LAYERS = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'design-system',
  'stores',
  'storage',
  'services',
  'domain',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/__tests__/**'];

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./app/${upperLayer}`),
    message: `app/${layer} may import only from lower layers.`,
  })),
  {
    target: './app/design-system',
    from: ['./app/stores', './app/storage', './app/services', './app/domain'],
    message: 'The design system does not depend on product code.',
  },
  { target: ['./app', './index.ts'], from: './dev', message: 'Release code never imports dev/.' },
  {
    target: ['./app/*.tsx', './app/!(services)/**', './app/services/*.{ts,tsx}'],
    from: './app/services/device/**',
    message: 'Only the two entry points import device services.',
  },
];

const hermesBans = [
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { property: 'toSorted' },
].map((ban) => ({ ...ban, message: 'Hermes does not implement it.' }));

const iteratorHelperBan = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])',
  message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
};

const pushRegistrationBan = {
  selector:
    'Identifier[name=/^(get(Expo|Device)PushTokenAsync|setAutoServerRegistrationEnabledAsync|(un)?subscribe(To|From)TopicAsync)$/]',
  message: 'Push registration contacts a server. Reminders are local notifications.',
};

const packageRootBans = ['date-fns', '@expo-google-fonts/inter', 'n2words'].map((name) => ({
  name,
  message: 'Import by subpath: Metro does not tree-shake.',
}));

const rawControlBan = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  allowTypeImports: true,
  message: 'Use the design system component.',
};

module.exports = defineConfig(
  globalIgnores(['ios', 'android', 'dist', 'coverage', '**/.expo', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // The type checker covers these four, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch'],
      'no-restricted-imports': ['error', { paths: [...packageRootBans, rawControlBan] }],
      'no-restricted-properties': ['error', ...hermesBans],
      'no-restricted-syntax': ['error', iteratorHelperBan, pushRegistrationBan],
    },
  },
  {
    files: ['app/design-system/**'],
    rules: { 'no-restricted-imports': ['error', { paths: packageRootBans }] },
  },
  {
    files: ['app/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packageRootBans,
          patterns: [
            {
              regex: '^(react|expo|@react-|@expo|zustand)',
              message: 'app/domain is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { '@typescript-eslint/unbound-method': 'off', 'jest/unbound-method': 'error' },
  },
);
