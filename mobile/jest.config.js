const { dirname } = require('node:path')

const lucideFolder = dirname(require.resolve('lucide-react-native'))

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': `${lucideFolder}/icons/$1.js`,
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|sonner-native|@shopify/flash-list))',
    '/node_modules/@react-native/babel-preset/',
  ],
})

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // With a cold cache, a file's first test also compiles the app.
  testTimeout: 240_000,
}
