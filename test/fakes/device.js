const AsyncStorage = require("@react-native-async-storage/async-storage");
const { AppState, Dimensions, Platform } = require("react-native");
const { wasmFiles } = require("../../scripts/sqlite/wasmSqlite");
const { createEmitter } = require("./emitter");
const { disk } = require("./fileSystem");
const { location } = require("./location");
const { googleMap } = require("./maps");
const { recogniser } = require("./speech");
const { statements } = require("./sqlite");

const { systemModule } = require("./system");

const appState = createEmitter();

const setAppState = (state) => {
  AppState.currentState = state;
  appState.emit("change", state);
};

const setAndroidVersion = (version) =>
  Object.defineProperty(Platform, "Version", {
    value: version,
    configurable: true,
  });

const setWindow = (width, height) =>
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

/** A phone on which the app has never run. */
const freshInstall = async () => {
  jest.restoreAllMocks();
  AppState.addEventListener = appState.addListener;
  AppState.currentState = "active";
  if (Platform.OS === "android") setAndroidVersion(34);
  setWindow(390, 844);
  statements.before = null;
  recogniser.reset();
  location.reset();
  disk.reset();
  systemModule.reset();
  googleMap.hasKey = true;
  (await wasmFiles()).clear();
  await AsyncStorage.clear();
};

module.exports = { freshInstall, setAndroidVersion, setAppState, setWindow };
