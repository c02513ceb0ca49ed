import { getConfig, type ExpoConfig } from 'expo/config';
import path from 'node:path';

// The development build is made from the repository root. This manifest only has to identify the
// same app, and the root's relative asset and plugin paths would not resolve from here.
const { name, slug, scheme, platforms, extra } = getConfig(path.resolve(__dirname, '../..')).exp;

export default { name, slug, scheme, platforms, extra } satisfies ExpoConfig;
