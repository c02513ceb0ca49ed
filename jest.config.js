/** Builds the project of one platform. Tests in test/native run on both. */
function createProject(platform, testMatch) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
    // Metro loads the sheet's TypeScript source, whose worklets need the Babel plugin.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
  };
}

module.exports = {
  // The first test of a file also loads the whole app.
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/native/**/*.test.{ts,tsx}']),
  ],
};
