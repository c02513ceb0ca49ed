const babelJest = require('babel-jest');

/**
 * Compiles for Hermes, as Metro does. A library's imports load on first use, so the unused parts
 * of its index module are neither compiled nor run.
 */
exports.createTransformer = ({ platform }) =>
  babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    overrides: [
      { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
    ],
  });
