import type { ExpoConfig } from "expo/config";
import palettes from "./styles/palette.json";
import shortcuts from "./utils/device/shortcuts.json";
import { version } from "./package.json";

const APP_ID = "app.simcopilot.utility";

// PLN and FMS have no registered types. Claiming all data would offer the app for every file on iOS.
const PLAN_TYPES = [
  { id: "com.google.earth.kml", name: "KML route", extension: "kml" },
  { id: `${APP_ID}.pln`, name: "FSX flight plan", extension: "pln" },
  { id: `${APP_ID}.fms`, name: "X-Plane flight plan", extension: "fms" },
];
// Android apps send plans under any of the generic types.
const MIME_TYPES = [
  "application/pdf",
  "application/vnd.google-earth.kml+xml",
  "application/octet-stream",
  "application/xml",
  "text/xml",
  "text/plain",
];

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
    infoPlist: {
      // iOS then hands over a copy, which needs no security scope.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        { id: "com.adobe.pdf", name: "PDF" },
        ...PLAN_TYPES,
      ].map(({ id, name }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: "Viewer",
        LSHandlerRank: "Alternate",
        LSItemContentTypes: [id],
      })),
      UTImportedTypeDeclarations: PLAN_TYPES.map(({ id, name, extension }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: name,
        UTTypeConformsTo: ["public.data"],
        UTTypeTagSpecification: {
          "public.filename-extension": [extension, extension.toUpperCase()],
        },
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive.png",
      monochromeImage: "./assets/icons/adaptive.png",
      backgroundColor: palettes.light.blue,
    },
    intentFilters: ["VIEW", "SEND", "SEND_MULTIPLE"].map((action) => ({
      action,
      category: ["DEFAULT"],
      data: MIME_TYPES.map((mimeType) =>
        action === "VIEW" ? { scheme: "content", mimeType } : { mimeType },
      ),
    })),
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
    [
      "expo-quick-actions",
      {
        iosActions: shortcuts.map(({ id, title, symbol }) => ({
          id,
          title,
          icon: `symbol:${symbol}`,
        })),
        androidIcons: {
          shortcut: {
            foregroundImage: "./assets/icons/adaptive.png",
            backgroundColor: palettes.light.blue,
          },
        },
      },
    ],
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
};

export default config;
