const VERSION = '2.0.0';
const BRAND_COLOR = '#7A1FD6';
const SHARED_LINK_PREFIXES = ['/p/', '/c/'];
const CAMERA_EXPLANATION =
  'Hob & Hatch uses the camera to scan barcodes and to photograph items for returns and claims.';
const FACE_ID_EXPLANATION = 'Hob & Hatch uses Face ID to confirm a payment with a saved card.';

// Libraries and the project template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** Both stores need a higher number for each upload. Version 2.1.3 with `revision` 4 gives 2010304. */
function calculateBuildNumber(revision) {
  if (!/^\d{1,2}$/.test(revision)) {
    throw new Error(`APP_BUILD_REVISION must be an integer from 0 to 99, received ${revision}`);
  }
  return [...VERSION.split('.'), revision].reduce((number, part) => number * 100 + Number(part), 0);
}

export default function createAppConfig() {
  const {
    EXPO_PUBLIC_API_URL: apiUrl,
    APP_IDENTIFIER: appIdentifier = 'uk.co.hobandhatch.app',
    APP_BUILD_REVISION: buildRevision = '0',
    APPLE_PAY_MERCHANT_ID: merchantIdentifier,
    GOOGLE_SERVICES_FILE: googleServicesFile,
  } = process.env;
  if (!URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's public URL, received ${apiUrl}`);
  }
  const buildNumber = calculateBuildNumber(buildRevision);
  const { protocol, hostname } = new URL(apiUrl);
  const hasUniversalLinks = protocol === 'https:';
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: SHARED_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };

  return {
    name: 'Hob & Hatch',
    slug: 'hob-and-hatch',
    version: VERSION,
    scheme: 'hobandhatch',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appIdentifier,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      associatedDomains: hasUniversalLinks ? [`applinks:${hostname}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appIdentifier,
      versionCode: buildNumber,
      googleServicesFile,
      // A backup would copy one account's cached data to another device.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      intentFilters: hasUniversalLinks ? [linkFilter] : [],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      '@config-plugins/react-native-pdf',
      '@rnmapbox/maps',
      ...(merchantIdentifier
        ? [['@rnw-community/react-native-payments/app.plugin', { merchantIdentifier }]]
        : []),
      // An app that is built with Xcode 27 crashes at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-camera',
        { cameraPermission: CAMERA_EXPLANATION, microphonePermission: false, recordAudioAndroid: false },
      ],
      'expo-font',
      'expo-image',
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_EXPLANATION,
          photosPermission: 'Hob & Hatch attaches the photos that you choose to your return or claim.',
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_EXPLANATION }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Hob & Hatch uses your location to list the nearest collection depots first.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library links Core Motion, so App Store Connect rejects an upload without this string.
          motionUsagePermission:
            'Hob & Hatch includes motion support only as part of finding the nearest depot, and never reads your activity.',
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_EXPLANATION }],
      'expo-sharing',
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
      ],
      'expo-web-browser',
    ],
  };
}
