import type { ExpoConfig } from "expo/config";
import palettes from "./styles/palette.json";
import { version } from "./package.json";

const APP_ID = "app.simcopilot.utility";

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;
const androidGoogleMapsApiKey =
  process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

const config: ExpoConfig = {
  name: "Sim Copilot",
  slug: "sim-copilot",
  version,
  icon: "./assets/icons/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive.png",
      monochromeImage: "./assets/icons/adaptive.png",
      backgroundColor: palettes.light.blue,
    },
    // Backup would copy the user's data to Google Drive.
    allowBackup: false,
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "ACCESS_WIFI_STATE",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./assets/icons/favicon.png", output: "single" },
  extra: {
    googleMapKeys: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 140,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission:
          "The microphone is used to search key bindings by voice. Nothing is recorded or sent.",
        speechRecognitionPermission:
          "Speech is recognised on this device to search key bindings.",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position centres the map and lists nearby airports. It stays on this device.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
};

export default config;
