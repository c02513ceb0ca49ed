const { withDangerousMod } = require('expo/config-plugins');

const MAPS_KEY_NAMES = { ios: 'GOOGLE_MAPS_IOS_API_KEY', android: 'GOOGLE_MAPS_ANDROID_API_KEY' };

/** A thrown error would bury `message` in a stack trace. */
function failBuild(message) {
  console.error(`error: ${message} See .env.example.`);
  process.exit(1);
}

/** Gradle, Xcode and EAS bundle a release with `expo export:embed`, which inlines the URL. */
function checkReleaseApiUrl() {
  const isRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    failBuild('Set EXPO_PUBLIC_API_URL to an https:// URL before a release build.');
  }
}

/** One native project serves debug and release builds, so every prebuild needs the key. */
function withMapsKeyCheck(config, platform) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const name = MAPS_KEY_NAMES[platform];
      if (!process.env[name]?.trim()) failBuild(`Set ${name} before building for ${platform}.`);
      return modConfig;
    },
  ]);
}

/** Stops a native build that would have no map or no server. `expo start` and `export` still run. */
module.exports = function withRequiredSettings(config) {
  checkReleaseApiUrl();
  return Object.keys(MAPS_KEY_NAMES).reduce(withMapsKeyCheck, config);
};
