import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const runJson = (script, args, env = {}) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve(script), ...args, "--json"],
      {
        cwd: __dirname,
        env: {
          ...process.env,
          EXPO_NO_TELEMETRY: "1",
          EXPO_NO_DOTENV: "1",
          GOOGLE_MAPS_IOS_KEY: "",
          GOOGLE_MAPS_ANDROID_KEY: "",
          ...env,
        },
        stdio: ["ignore", "pipe", "ignore"],
        maxBuffer: 1e8,
      },
    ).toString(),
  );

const generate = (env) => {
  const config = runJson(
    "expo/bin/cli",
    ["config", "--type", "introspect"],
    env,
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return {
    extra: config.extra,
    plist: ios.infoPlist,
    manifest,
    application: manifest.application[0],
  };
};
const names = (nodes = []) => nodes.map(({ $ }) => $["android:name"]);

let plain;
beforeAll(() => (plain = generate()));

test("iOS: split view, the four formats, the quick actions and only the permissions in use", () => {
  const { plist } = plain;
  expect(plist).toMatchObject({
    UIRequiresFullScreen: false,
    LSSupportsOpeningDocumentsInPlace: false,
    UIUserInterfaceStyle: "Automatic",
  });
  expect(plist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  expect(
    plist.CFBundleDocumentTypes.map(({ LSItemContentTypes }) =>
      LSItemContentTypes[0].split(".").at(-1),
    ),
  ).toEqual(["pdf", "kml", "pln", "fms"]);
  expect(plist.UTImportedTypeDeclarations).toHaveLength(3);
  expect(
    plist.UIApplicationShortcutItems.map(
      (item) => item.UIApplicationShortcutItemType,
    ),
  ).toEqual(["searchBindings", "nearbyAirports", "weather", "lastChecklist"]);
  // The development launcher's local network string is removed from release builds.
  expect(
    Object.keys(plist)
      .filter(
        (key) => /UsageDescription/.test(key) && !/LocalNetwork/.test(key),
      )
      .sort(),
  ).toEqual([
    "NSLocationWhenInUseUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
  ]);
});

test("Android: resizeable, no backup, takes opened and shared files, and only the permissions in use", () => {
  const { manifest, application } = plain;
  const [activity] = application.activity;
  expect(application.$["android:allowBackup"]).toBe("false");
  expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  expect(activity.$["android:resizeableActivity"]).not.toBe("false");

  const takingFiles = activity["intent-filter"].filter(({ data }) =>
    data?.some(({ $ }) => $["android:mimeType"] === "application/pdf"),
  );
  expect(takingFiles.flatMap(({ action }) => names(action))).toEqual(
    ["VIEW", "SEND", "SEND_MULTIPLE"].map(
      (name) => `android.intent.action.${name}`,
    ),
  );
  const granted = names(
    manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove"),
  );
  expect(granted.map((name) => name.split(".").at(-1)).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "RECORD_AUDIO",
    "VIBRATE",
  ]);
});

test("a Maps key from the environment reaches its platform, and only then is Google's view used", () => {
  const keyed = generate({ GOOGLE_MAPS_ANDROID_KEY: "test-key" });
  expect(plain.extra.googleMapKeys).toEqual({ ios: false, android: false });
  expect(keyed.extra.googleMapKeys).toEqual({ ios: false, android: true });
  expect(keyed.application["meta-data"]).toContainEqual({
    $: {
      "android:name": "com.google.android.geo.API_KEY",
      "android:value": "test-key",
    },
  });
});

test.each([
  ["apple", ["CopilotSystemModule", "CopilotAppDelegateSubscriber"]],
  [
    "android",
    [
      "app.simcopilot.system.CopilotSystemModule",
      "app.simcopilot.system.CopilotSystemPackage",
    ],
  ],
])("autolinking finds our module on %s", (platform, classes) => {
  const { modules } = runJson("expo/bin/autolinking", [
    "resolve",
    "-p",
    platform,
  ]);
  const linked = JSON.stringify(
    modules.find(({ packageName }) => packageName === "copilot-system"),
  );
  for (const name of classes) expect(linked).toContain(name);
});

test.each([
  ["swift", ".swift"],
  ["kotlin", ".kt"],
])("the module's %s has no syntax errors", (language, extension) => {
  const files = readdirSync(path.join(__dirname, "modules"), {
    recursive: true,
  }).filter((file) => file.endsWith(extension));
  expect(files.length).toBeGreaterThan(3);
  for (const file of files) {
    const source = readFileSync(path.join(__dirname, "modules", file));
    // In its own process, because the parser's wasm loader does not run inside Jest's sandbox.
    const errors = execFileSync(
      process.execPath,
      [
        "--liftoff-only",
        path.join(__dirname, "test/syntaxErrors.js"),
        language,
      ],
      { input: source },
    ).toString();
    expect([file, JSON.parse(errors)]).toEqual([file, []]);
  }
});
