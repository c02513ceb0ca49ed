// Metro infers this preset, but the iOS and Android Jest presets need it named.
module.exports = { presets: ['babel-preset-expo'] };
