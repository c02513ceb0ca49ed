module.exports = {
  // Metro infers this preset, but the iOS and Android Jest presets need it named.
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
