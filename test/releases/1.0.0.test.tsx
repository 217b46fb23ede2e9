// ./1.0.0 is what that release stored. Never regenerate it: every later release must find it whole.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { readdirSync, readFileSync } from "node:fs";
import { putWasmFile } from "../../scripts/sqlite/wasmSqlite";
import { readUserChecklists } from "../../utils/database/checklistQueries";
import { openUserDatabase } from "../../utils/database/connections";
import { loadCamera } from "../../utils/device/cameraStorage";
import { goBack, labels, launch, openTab, press, see, type } from "../app";
import { disk } from "../fakes/fileSystem";
import { googleMap } from "../fakes/maps";
import { systemModule } from "../fakes/system";
import { LIBRARY } from "../incoming";
import { openMap } from "../map";

const SAMPLE = `${__dirname}/1.0.0`;
const OIL = "Oil level … Checked";

beforeEach(async () => {
  await putWasmFile("/db/copilot.db", readFileSync(`${SAMPLE}/copilot.db`));
  for (const name of readdirSync(`${SAMPLE}/library`))
    disk.files.set(
      `${LIBRARY}/${name}`,
      readFileSync(`${SAMPLE}/library/${name}`),
    );
  for (const [key, value] of Object.entries(require("./1.0.0/storage.json")))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  await launch();
});

test("bindings: an edited, a deleted and an added one, on X-Plane 11", async () => {
  expect(screen.getByRole("radio", { name: "11" })).toBeChecked();
  await type("Search bindings", "gear");
  await waitFor(() =>
    expect(labels(/ — /)).toEqual(
      expect.arrayContaining([
        "Landing gear up/down — Ctrl+Shift+G, Modified",
        "Gear horn ✈ cut-out — Joystick button 3, Yours",
      ]),
    ),
  );
  expect(labels(/^Landing gear up — /)).toEqual([]);
});

test("checklists: a copy with its order and ticks, a built-in's ticks, and the last one opened", async () => {
  await act(() => systemModule.queue("shortcut", "lastChecklist"));
  await see("Home");
  expect(labels(/ … /)).toEqual(["Coffee … Stowed", OIL, "Hangar … Locked"]);
  expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(
    OIL,
  );
  expect(await readUserChecklists(await openUserDatabase())).toMatchObject([
    {
      aircraft: "My Cub",
      aircraftType: "Piston single",
      sourceId: expect.stringMatching(/^builtin-/),
    },
  ]);

  await goBack();
  await press("Piper J-3 Cub, Built-in");
  expect(
    await screen.findByRole("checkbox", { checked: true }),
  ).toHaveAccessibleName(OIL);
});

test("weather: the cached report, the recent codes and the unit", async () => {
  await openTab("Weather");
  for (const text of [/^METAR KSFO/, "30.02 inHg", "EGLL"]) await see(text);
});

test("documents and map: a PDF's page, a plan, its route and the map's settings", async () => {
  expect(await loadCamera()).toEqual({ lat: 51.5, lon: -0.5, zoom: 9 });
  await openTab("Documents");
  await press(/^Approach,/);
  await waitFor(() => {
    const [{ props }] = screen.container.queryAll(
      (node) => node.type === "Pdf",
    );
    expect([props.page, disk.files.get(props.source.uri).toString()]).toEqual([
      4,
      "%PDF-1.7 sample\n",
    ]);
  });
  await goBack();
  await press(/^Equator,/);
  for (const text of ["300.2 NM", "6 waypoints", "THREE"]) await see(text);

  await openMap();
  expect(screen.getByTestId("route").props.coordinates).toHaveLength(6);
  expect(googleMap.view.props.mapType).toBe("hybrid");
  await press(/^Nearby/);
  expect(screen.getByRole("radio", { name: "Map centre" })).toBeChecked();
});
