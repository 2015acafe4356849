const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo/.*',
  '@react-navigation/.*',
  '@rneui/.*',
  '@shopify/flash-list',
  'sonner-native',
  'standard-navigation',
]

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.map((name) => name.replaceAll('.*', '[^/]*')).join('|')})/)`,
  ],
})

const node = (folder) => ({
  displayName: folder,
  rootDir: folder,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '<rootDir>/../scripts/jestTransform.js' },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie|fastify-type-provider-zod)/)'],
})

module.exports = {
  testTimeout: 60_000,
  projects: [node('core'), node('backend'), phone('ios'), phone('android')],
}
