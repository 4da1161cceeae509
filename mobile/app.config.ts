import type { ExpoConfig } from 'expo/config'

const PAGE_COLOR = '#000000'
const APP_ID = process.env.APP_ID ?? 'app.settracker'

const config: ExpoConfig = {
  name: 'Set Tracker',
  slug: 'set-tracker',
  scheme: 'settracker',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The device's store holds the session token.
    allowBackup: false,
    // Expo's template and libraries ask for these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/with-storage-size',
    './plugins/with-no-device-transfer',
    [
      'expo-image-picker',
      {
        photosPermission: 'Set Tracker reads the barcode in a picture that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Set Tracker uses the camera to read the barcode on a box.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
}

export default config
