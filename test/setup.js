// Replaces the native edge, and nothing above it. The fakes that tests steer are in ./fakes.
const path = require("path");

const sqliteFolder = path.dirname(require.resolve("expo-sqlite"));
jest.doMock(path.join(sqliteFolder, "ExpoSQLite.js"), () =>
  require("./fakes/sqlite"),
);
// Otherwise each open tries to reach a development server, and Jest hangs.
jest.doMock(path.join(sqliteFolder, "SQLiteDevToolsClient.js"), () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Gesture Handler asks Worklets for a UI runtime, which Jest does not have.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: require("./fakes/speech").recogniser,
}));
jest.mock("expo-location", () => require("./fakes/location").expoLocation);
jest.mock("react-native-maps", () => require("./fakes/maps"));
// Only Metro resolves a bitmap's density, and only a browser runs Leaflet.
jest.mock("../assets/markers", () => ({
  BITMAPS: new Proxy({}, { get: (_, name) => `bitmap ${String(name)}` }),
}));
jest.mock("../components/Map/OutlineMap", () => "OutlineMap");
jest.mock("../utils/device/mapKey", () => ({
  hasGoogleMap: () => require("./fakes/maps").googleMap.hasKey,
}));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        localUri: require("../scripts/airports/bundled").AIRPORTS_FILE,
      }),
    }),
  },
}));
jest.mock("expo-haptics", () => ({
  selectionAsync: jest.fn(async () => undefined),
}));
// The real axios, over Node's sockets, to a server that the test starts. The real service is never reachable.
jest.mock("axios", () =>
  jest.requireActual("../node_modules/axios/dist/node/axios.cjs"),
);
jest.mock("../utils/device/weatherEndpoint", () => ({
  weatherEndpoint: () => require("./fakes/system").weather,
}));
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("expo-quick-actions", () => require("./fakes/system").quickActions);
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const ours = (name) => name === "CopilotSystem";
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      ours(name)
        ? require("./fakes/system").systemModule
        : expo.requireOptionalNativeModule(name),
    requireNativeView: (name) =>
      ours(name) ? "DropView" : expo.requireNativeView(name),
  };
});

require("@testing-library/react-native").configure({ asyncUtilTimeout: 20000 });

// Queries settle between a test's steps, outside the act() that React expects.
require("@tanstack/react-query").notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) require("react").act(() => notify());
  else notify();
});
// Its cache clean-up timers run for minutes, and must not keep Jest alive.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Animations, list layout and the map's debounce run on real timers, so they always update outside act().
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act"))
    printError(message, ...details);
};

beforeEach(() => require("./fakes/device").freshInstall());
