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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  resolver: 'react-native-worklets/jest/resolver.js',
  testPathIgnorePatterns: ['/node_modules/', IN_NODE],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
})

const node = (folder, more) => ({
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
  maxWorkers: Math.min(4, Math.max(2, require('node:os').availableParallelism() - 1)),
  // Each restart that a test acts out loads the whole app again.
  workerIdleMemoryLimit: '1GB',
  projects: [
    node('core'),
    node('backend'),
    node('frontend', { testRegex: IN_NODE }),
    phone('ios'),
    phone('android'),
  ],
}
