const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/__mocks__/**', 'e2e/**']

const inApp = (folders) => folders.map((folder) => `./frontend/src/${folder}`)

// Each layer of the app may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['stores'],
  ['recording', 'services'],
  ['storage', 'device'],
].map(inApp)

// Screens and components get the app's state from stores/ alone. Of device/ they may use what
// holds none of it.
const VIEWS = inApp(['navigation', 'components'])
const STATELESS_DEVICE = [
  'buildSettings',
  'clipboard',
  'connection',
  'crashReports',
  'files',
  'locale',
  'random',
  'screen',
  'sensors/battery',
  'sensors/permissionTypes',
].flatMap((name) => [name, `${name}.ts`, `${name}.web.ts`])
const throughStores = [
  { from: inApp(['storage', 'services', 'recording']) },
  { from: inApp(['device']), except: STATELESS_DEVICE },
].map((zone) => ({ ...zone, target: VIEWS, message: 'Go by way of stores/.' }))

const oneWayImports = [
  ...LAYERS.slice(1).map((row, above) => ({
    target: row,
    from: LAYERS.slice(0, above + 1).flat(),
  })),
  { target: './core', from: ['./frontend', './backend'] },
  { target: './frontend', from: './backend' },
  { target: './backend', from: './frontend' },
]

const message = 'Hermes, the JavaScript engine on the phone, lacks this.'
const missingFromHermes = [
  { property: 'toSorted', message },
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  { object: 'Intl', property: 'RelativeTimeFormat', message },
  { object: 'Intl', property: 'Segmenter', message },
  { object: 'Intl', property: 'ListFormat', message },
]

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'frontend/ios/', 'frontend/android/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...oneWayImports, ...throughStores] }],
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['core/src/**', 'frontend/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': ['error', { name: 'crypto', message }],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
    },
  },
  {
    files: ['frontend/src/recording/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: ['react', 'zustand'] }] },
  },
  {
    files: TESTS,
    rules: {
      'import/no-restricted-paths': 'off',
      // Tests load a module afresh to act out a restart.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
])
