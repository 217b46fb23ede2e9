import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { gone, labels, launch, press, see, type } from "../../test/app";
import { setAndroidVersion, setAppState } from "../../test/fakes/device";
import { recogniser } from "../../test/fakes/speech";

const emit = (event, payload) => act(() => recogniser.emit(event, payload));
const hear = (transcript) => emit("result", { results: [{ transcript }] });
const microphone = () =>
  screen.getByRole("button", { name: "Search by voice" });

const listen = async () => {
  await press("Search by voice");
  await waitFor(() => expect(recogniser.start).toHaveBeenCalled());
};

beforeEach(launch);

test("check 3: spoken words fill the field and filter as they arrive", async () => {
  await listen();
  expect(recogniser.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: "en-GB",
      requiresOnDeviceRecognition: true,
      contextualStrings: expect.arrayContaining(["pitot"]),
    }),
  );
  await hear("landing");
  await waitFor(() =>
    expect(labels(/ — /)).toContain("Landing lights on/off — Ctrl+L"),
  );
  await hear("landing gear");
  await emit("end");

  expect(screen.getByLabelText("Search bindings")).toHaveDisplayValue(
    "landing gear",
  );
  expect(labels(/ — /)).toEqual([
    "Landing gear up/down — G",
    "Pump the landing gear down by hand (emergency) — Ctrl+G",
    "Tailwheel lock on/off — Shift+G",
  ]);
  expect(microphone()).toBeEnabled();
});

test("check 4: without permission a message shows, the microphone is disabled and typing still filters", async () => {
  recogniser.granted = false;
  await press("Search by voice");
  await see(/needs microphone permission/);
  expect(microphone()).toBeDisabled();
  expect(recogniser.start).not.toHaveBeenCalled();

  await type("Search bindings", "pushback");
  expect(labels(/ — /)).toEqual(["Pushback start/stop — Shift+P"]);
  expect(microphone()).toBeDisabled();

  await act(() => setAppState("background"));
  recogniser.granted = true;
  await act(() => setAppState("active"));
  await waitFor(() => expect(microphone()).toBeEnabled());
});

test.each([
  ["no-speech", /Didn't hear anything/],
  ["interrupted", /was interrupted/],
  ["client", /didn't work this time/],
])(
  "the %s error has its own message and allows another try",
  async (error, message) => {
    await listen();
    await emit("error", { error });
    await emit("end");
    await see(message);
    expect(microphone()).toBeEnabled();
    await press("Dismiss");
    await gone(message);
  },
);

test("typing ends listening, and late words do not replace it", async () => {
  await listen();
  await type("Search bindings", "flaps");
  await hear("gear");
  expect(recogniser.abort).toHaveBeenCalled();
  expect(screen.getByLabelText("Search bindings")).toHaveDisplayValue("flaps");
});

test("it never listens without an on-device recogniser", async () => {
  if (Platform.OS === "android") setAndroidVersion(32);
  else recogniser.installedLocales = [];
  await press("Search by voice");
  await see(/can't recognise English/);
  expect(microphone()).toBeDisabled();
  expect(recogniser.start).not.toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("Android offers the system's model download", async () => {
    recogniser.installedLocales = ["de-DE"];
    await press("Search by voice");
    await press("Download");
    await see(/on its way/);
    expect(recogniser.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: "en-US",
    });
  });
}
