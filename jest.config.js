const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@exodus/bytes',
  '@gorhom',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only screens and device adapters can differ by platform.
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.tsx',
      '<rootDir>/src/device/**/*.test.{ts,tsx}',
    ]),
  ],
};
