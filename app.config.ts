import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'fr.lopin.app';
const NAVY = '#1e293b';

const PERMISSION_TEXTS = {
  fr: {
    NSCameraUsageDescription:
      'Lopin utilise l’appareil photo pour photographier la réponse du service des impôts. La photo reste sur ce téléphone.',
    NSPhotoLibraryUsageDescription:
      'Lopin classe avec la parcelle les photos de la réponse que vous choisissez. Elles restent sur ce téléphone.',
    NSLocationWhenInUseUsageDescription:
      'Lopin utilise votre position pour centrer la carte sur les parcelles qui vous entourent.',
  },
  en: {
    NSCameraUsageDescription:
      'Lopin uses the camera to photograph the tax office’s reply. The photo stays on this phone.',
    NSPhotoLibraryUsageDescription:
      'Lopin files the photos of the reply that you choose with the parcel. They stay on this phone.',
    NSLocationWhenInUseUsageDescription:
      'Lopin uses your location to centre the map on the parcels around you.',
  },
};

export default {
  name: 'Lopin',
  slug: 'lopin',
  scheme: 'lopin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'fr', ...PERMISSION_TEXTS.fr },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    allowBackup: false,
    // The template and the modules declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  plugins: [
    './plugins/withRequiredSettings',
    './plugins/withPhotoBackupExclusion',
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    // Its backup rules also keep the app's files out of Android's device-to-device transfer,
    // which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: NAVY, defaultChannel: 'default' },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#08111f' },
    ],
  ],
} satisfies ExpoConfig;
