import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import english from './locales/en.json';
import { version } from './package.json';
import brand from './src/constants/brand.json';

const applicationId = process.env.APPLICATION_ID ?? 'org.arengo.app';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const server = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost');
// Both platforms hand a shared link to the app only if it is served over HTTPS.
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const config: ExpoConfig = {
  name: 'Arengo',
  slug: 'arengo',
  scheme: 'arengo',
  version,
  orientation: 'portrait',
  // On Android this takes expo-system-ui, which no code imports.
  userInterfaceStyle: 'light',
  primaryColor: brand.primary,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', it: './locales/it.json' },
  experiments: { baseUrl: '/app' },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.primary,
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
    })),
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: brand.primary,
  },
  plugins: [
    'expo-apple-authentication',
    'expo-background-task',
    // Built with Xcode 27 or later, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brand.primary },
    ],
    // Since Android 12 a transfer to a new phone ignores `allowBackup`. These
    // rules leave out every database, and with it the door lists and the card.
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: true },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 260,
        backgroundColor: brand.primary,
      },
    ],
  ],
};

/** Android's QR and push libraries send Google diagnostics, through a sender that they find by this service. */
function withoutDiagnostics(expo: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expo, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const removal = {
      'android:name':
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    };
    (application.service ??= []).push({ $: removal });
    return mod;
  });
}

export default withoutDiagnostics(config);
