import { parseApplicationId } from './config/applicationId.js';
import { BLOCKED_ANDROID_PERMISSIONS, withoutPushEntitlement } from './config/permissions.js';

const BRAND_COLOR = '#A3121F';
const APPLICATION_ID = parseApplicationId(process.env.APPLICATION_ID);
const CAMERA_REASON =
  'Tilecase uses the camera to find a tile in the catalogue and to attach site photos to your leads.';

export default {
  name: 'Tilecase',
  slug: 'tilecase',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the signed-in session to another phone.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Plugins edit native files in reverse order, so the first entry runs last.
    withoutPushEntitlement,
    // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission:
          'Tilecase uses the photos you choose for tile search, lead attachments and product images.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};
