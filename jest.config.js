const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  'expo[^/]*',
  '@expo',
  '@react-navigation',
  '@rneui',
  '@shopify',
  'sonner-native',
  'standard-navigation',
]

/** App tests that need no screen or native module run once, in plain Node. */
const IN_NODE = '\\.node\\.test\\.ts$'

/** A phone test runs under both presets, unless it ends in `.ios.test.ts` or `.android.test.ts`. */
const onlyOn = (platform) => `\\.${platform}\\.test\\.tsx?$`
const OTHER = { ios: 'android', android: 'ios' }

const QUICK = {
  runtime: '<rootDir>/../scripts/jestRuntime.js',
  // Looking up a global is slow inside Jest's sandbox, so modules are handed the busiest ones.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Symbol'],
}

const phone = (platform) => ({
  ...QUICK,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  resolver: 'react-native-worklets/jest/resolver.js',
  testPathIgnorePatterns: ['/node_modules/', IN_NODE, onlyOn(OTHER[platform])],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      '<rootDir>/../scripts/jestBabel.js',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
})

const node = (folder, more) => ({
  ...QUICK,
  displayName: folder,
  rootDir: folder,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '<rootDir>/../scripts/jestTransform.js' },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie|fastify-type-provider-zod)/)'],
  ...more,
})

module.exports = {
  // With an empty cache, the first phone test waits for Babel to compile the whole app.
  testTimeout: 360_000,
  maxWorkers: Math.min(4, Math.max(2, require('node:os').availableParallelism())),
  // Each restart that a test acts out loads the whole app again.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    node('core'),
    node('backend'),
    node('frontend', { testRegex: IN_NODE }),
    phone('ios'),
    phone('android'),
  ],
}
