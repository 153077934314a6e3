const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@sayem314',
  '@sentry',
  'nanoid',
  'standard-navigation'
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-mocks.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js'
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  maxWorkers: 2,
  testTimeout: 90_000
}
