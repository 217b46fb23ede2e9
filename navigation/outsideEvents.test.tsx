import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import App from "../App";
import {
  gone,
  labels,
  launch,
  openTab,
  press,
  relaunch,
  see,
  type,
} from "../test/app";
import { disk } from "../test/fakes/fileSystem";
import { quickActions, systemModule } from "../test/fakes/system";
import { handOver, LIBRARY } from "../test/incoming";
import { layOutMap } from "../test/map";
import { fms, SIX_POINTS } from "../test/plans";

const IOS = Platform.OS === "ios";
const warmShortcut = (id) =>
  act(() => (IOS ? systemModule.queue("shortcut", id) : quickActions.tap(id)));
const CHECKLIST_LIST = "Piston single";

if (IOS) {
  test("check 6: a new checklist is in the system's index, and its result opens its run from a cold start", async () => {
    await launch();
    await openTab("Checklists");
    await press("New checklist");
    await type("Aircraft name", "Test Twin");
    await press("Add item");
    await type("Challenge", "Both engines");
    await press("Save");
    await gone("Save");
    await waitFor(() =>
      expect(systemModule.searchItems.map(({ title }) => title)).toEqual(
        expect.arrayContaining(["Test Twin", "Douglas DC-3"]),
      ),
    );

    await screen.unmount();
    systemModule.queue(
      "search",
      systemModule.searchItems.find(({ title }) => title === "Test Twin").id,
    );
    await render(<App />);
    expect(
      await screen.findByRole("checkbox", { name: "Both engines" }),
    ).toBeOnTheScreen();

    await act(() => systemModule.queue("search", "a deleted checklist"));
    await see(CHECKLIST_LIST);
  });
}

test("a quick action that starts the app is handled once", async () => {
  if (IOS) systemModule.queue("shortcut", "weather");
  else quickActions.initial = { id: "weather" };
  await render(<App />);
  await see("Real-world weather");
  await relaunch();
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect(screen.queryByText("Real-world weather")).toBeNull();
});

test("each quick action opens its screen in a running app", async () => {
  await launch();
  await press("Settings");
  await warmShortcut("lastChecklist");
  await see(CHECKLIST_LIST);
  await press("Piper J-3 Cub, Built-in");
  await see("Fuel float wire");

  await warmShortcut("nearbyAirports");
  await layOutMap();
  expect(screen.getByRole("button", { name: /^Nearby/ })).toBeExpanded();
  await warmShortcut("lastChecklist");
  await see("Fuel float wire");

  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
  await warmShortcut("searchBindings");
  await see("Flight controls");
  expect(focus).toHaveBeenCalledTimes(1);
});

test("files that start the app are imported once, a nameless one too, and leftovers are swept", async () => {
  disk.files.set(`${LIBRARY}/left-by-a-kill`, new Uint8Array(3));
  if (IOS) handOver("Old.pdf", "%PDF-");
  systemModule.queue("file", handOver("Big chart.pdf", "%PDF-1.7"));
  systemModule.queue("file", handOver(null, fms(SIX_POINTS)));
  await render(<App />);
  await waitFor(() => expect(labels(/^Rename or delete/)).toHaveLength(2));
  expect(screen.getByRole("button", { name: /^Big chart,/ })).toBeOnTheScreen();

  await waitFor(() => expect(disk.under(LIBRARY)).toHaveLength(2));
  expect(disk.under("file:///documents/Inbox")).toEqual([]);
  if (IOS) {
    expect(systemModule.searchItems.length).toBeGreaterThanOrEqual(10);
  } else {
    expect(disk.under("content://provider")).toHaveLength(2);
    expect(
      quickActions.setItems.mock.lastCall[0].map(({ title }) => title),
    ).toEqual([
      "Search bindings",
      "Nearby airports",
      "Weather",
      "Last checklist",
    ]);
  }
});
