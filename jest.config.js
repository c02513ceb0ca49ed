/** Tests that import nothing from React Native, and so need none of its mocks. */
const NODE_TESTS = ['<rootDir>/test/{domain,i18n}/**/*.test.ts'];

/** These builds are CommonJS already. */
const PRECOMPILED_MODULES = '/react-native-(paper|svg)/lib/commonjs/.*\\.js$';

const commonOptions = {
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['./test/failOnConsole.ts'],
  // A global is slow to look up in Jest's sandbox, and React reads these at every render.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object'],
};

function createPlatformProject(platform, testMatch) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
    // Testing Library advances fake timers inside `act`, so no component updates outside it.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    // Metro loads the sheet's TypeScript source, whose worklets need the Babel plugin.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: { '\\.[jt]sx?$': ['./test/transformer.js', { platform }] },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@gorhom|')),
      PRECOMPILED_MODULES,
    ],
  };
}

module.exports = {
  // The first test of a file also loads the whole app.
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...commonOptions, displayName: 'node', testMatch: NODE_TESTS },
    createPlatformProject('ios', [
      '<rootDir>/test/**/*.test.{ts,tsx}',
      '!**/test/{domain,i18n}/**',
    ]),
    createPlatformProject('android', ['<rootDir>/test/native/**/*.test.{ts,tsx}']),
  ],
};
