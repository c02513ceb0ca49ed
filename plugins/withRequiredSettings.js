const MAPS_KEY_NAMES = { ios: 'GOOGLE_MAPS_IOS_API_KEY', android: 'GOOGLE_MAPS_ANDROID_API_KEY' };

// The legal pages must name the operator.
const OPERATOR_SETTING_NAMES = ['NAME', 'REGISTRATION', 'ADDRESS', 'EMAIL', 'HOST'].map(
  (suffix) => `EXPO_PUBLIC_OPERATOR_${suffix}`,
);

// These write the native project, keys included, which then serves debug and release builds.
const PREBUILD_COMMANDS = ['prebuild', 'run:ios', 'run:android'];

/** A thrown error would bury `message` in a stack trace. */
function failBuild(message) {
  console.error(`error: ${message} See .env.example.`);
  process.exit(1);
}

/** Returns the platform that `args` names, as in `run:ios` or `--platform ios`, or else both. */
function getPlatforms(args) {
  const platforms = Object.keys(MAPS_KEY_NAMES);
  const words = args.flatMap((arg) => arg.split(/[:=]/));
  const namedPlatforms = platforms.filter((platform) => words.includes(platform));
  return namedPlatforms.length > 0 ? namedPlatforms : platforms;
}

/**
 * Stops a native build that would have no map, server or operator; `expo start` and `expo export`
 * still run. It reads the command line because a mod would fail after the template is copied, and
 * `expo run` would then build that unconfigured project.
 */
module.exports = function withRequiredSettings(config) {
  const args = process.argv.slice(2);
  // Gradle, Xcode and EAS bundle a release with this command, which inlines the API URL.
  const isRelease = args[0] === 'export:embed' && process.env.NODE_ENV === 'production';

  if (isRelease || PREBUILD_COMMANDS.includes(args[0])) {
    for (const platform of getPlatforms(args)) {
      const name = MAPS_KEY_NAMES[platform];
      if (!process.env[name]?.trim()) failBuild(`Set ${name} before building for ${platform}.`);
    }
  }
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    failBuild('Set EXPO_PUBLIC_API_URL to an https:// URL before a release build.');
  }
  const missingName = OPERATOR_SETTING_NAMES.find((name) => !process.env[name]?.trim());
  if (isRelease && missingName) failBuild(`Set ${missingName} before a release build.`);
  return config;
};
