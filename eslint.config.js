const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const featureNames = readdirSync(path.join(__dirname, 'src/features'));

// Imports point one way: navigation → features → state, shared → adapters.
const importZones = [
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'e2e', 'test'],
    message: 'The product does not import development or test code.',
  },
  {
    target: ['src/features', 'src/state', 'src/shared', 'src/adapters'],
    from: ['src/navigation', 'src/App.tsx'],
    message: 'Only App.tsx imports navigation.',
  },
  {
    target: ['src/state', 'src/shared', 'src/adapters'],
    from: 'src/features',
    message: 'state, shared and adapters do not import features.',
  },
  ...featureNames.map((featureName) => ({
    target: [
      'src/navigation',
      'src/App.tsx',
      ...featureNames.filter((name) => name !== featureName).map((name) => `src/features/${name}`),
    ],
    from: `src/features/${featureName}`,
    except: ['./index.ts'],
    message: `Import this feature through '@/features/${featureName}'.`,
  })),
];

const HEX_COLOR_RESTRICTIONS = ['Literal[value', 'TemplateElement[value.raw'].map((prefix) => ({
  selector: `${prefix}=/#([0-9a-f]{8}|[0-9a-f]{6}|[0-9a-f]{3})\\b/i]`,
  message: 'Use a color token from src/shared/theme.',
}));

const PLATFORM_RESTRICTIONS = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'The product has no browser branch. Put the difference behind an adapter.',
  },
  {
    selector: "ObjectExpression > Property[key.name='timeZoneName']",
    message: 'timeZoneName is unreliable on Hermes.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'playwright-report',
    'test-results',
    'src/shared/api/generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript reports these, and each parses every imported module again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', afterEach: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { property: 'formatToParts', message: 'Hermes on iOS does not implement it fully.' },
      ],
      'no-restricted-syntax': ['error', ...PLATFORM_RESTRICTIONS, ...HEX_COLOR_RESTRICTIONS],
    },
  },
  {
    files: ['src/shared/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...PLATFORM_RESTRICTIONS] },
  },
]);
