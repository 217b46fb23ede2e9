import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  choose,
  failStatements,
  gone,
  labels,
  launch,
  openTab,
  press,
  relaunch,
  see,
  type,
} from "../../test/app";
import { setAppState, setWindow } from "../../test/fakes/device";
import { location } from "../../test/fakes/location";
import { googleMap } from "../../test/fakes/maps";
import { statements } from "../../test/fakes/sqlite";
import {
  expectCentre,
  markerNear,
  markers,
  openMap,
  pan,
} from "../../test/map";
import { openUserDatabase } from "../../utils/database/connections";
import { insertPlan, storeShownPlan } from "../../utils/database/planQueries";

const FIX_PATIENCE_MS = 15000;
const KSFO = [37.62, -122.375];
const EGLL = [51.471, -0.46];
const NFFN = [-17.762, 177.438];
const nearbyRows = () => labels(/ NM, .*\d{3}°T$/);
const expectNearest = (icao) =>
  waitFor(() => expect(nearbyRows()[0]).toMatch(new RegExp(`^${icao},`)));
const pause = (ms) =>
  act(() => new Promise((resolve) => setTimeout(resolve, ms)));

const start = async () => {
  await launch();
  await openMap();
};

test("check 11: Nearby lists 20 airports by distance, and a tap shows the runways", async () => {
  location.allowAt(37.6, -122.38);
  await start();
  await expectCentre(37.6, -122.38);
  await press(/^Nearby/);
  await expectNearest("KSFO");
  const distances = nearbyRows().map((label) =>
    Number(/([\d.]+) NM/.exec(label)[1]),
  );
  expect(distances).toHaveLength(20);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));

  await press(/^KSFO/);
  for (const text of [
    "Runway 10L / 28R",
    "11,870 ft",
    "13 ft",
    "Large airport",
    "San Francisco, United States",
  ])
    await see(text);
  expect(screen.getAllByText("118°T / 298°T")).toHaveLength(2);
  expect(screen.getByLabelText("Runway diagram, north up")).toBeOnTheScreen();
});

test("Nearby follows the device, which is watched only while the map is in front", async () => {
  location.allowAt(...KSFO);
  await start();
  await press(/^Nearby/);
  await expectNearest("KSFO");
  await act(() => location.allowAt(...EGLL));
  await expectNearest("EGLL");
  await expectCentre(...KSFO);
  await press("Go to my position");
  await expectCentre(...EGLL);

  await act(() => setAppState("background"));
  expect(location.watchers.size).toBe(0);
  await act(() => setAppState("active"));
  await waitFor(() => expect(location.watchers.size).toBe(1));
  await openTab("Bindings");
  await waitFor(() => expect(location.watchers.size).toBe(0));
});

test("without permission it opens on the last region, and Map centre works and is remembered", async () => {
  await start();
  await see("Nearby needs location");
  await pan(...EGLL, 9);
  await markerNear(...EGLL);
  await press(/^Nearby/);
  await choose("Map centre");
  await expectNearest("EGLL");

  await relaunch();
  await openMap();
  await expectCentre(...EGLL);
  await press(/^Nearby/);
  await expectNearest("EGLL");
});

test("the banner asks again, or leads to the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await start();
  await see("Nearby needs location");
  location.canAskAgain = false;
  await press("Allow");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();

  await act(() => setAppState("background"));
  location.status = "granted";
  location.allowAt(...KSFO);
  await act(() => setAppState("active"));
  await gone("Nearby needs location");
  await expectCentre(...KSFO);
});

test("location that is off, and then has no fix, each get their own message", async () => {
  Object.assign(location, { enabled: false, status: "granted" });
  await start();
  await see(/Location is switched off/);
  location.enabled = true;
  const realTimeout = setTimeout;
  globalThis.setTimeout = (run, ms) =>
    realTimeout(run, ms === FIX_PATIENCE_MS ? 0 : ms);
  await press("Try again");
  await see(/can't be found yet/).finally(
    () => (globalThis.setTimeout = realTimeout),
  );
});

test("a late first fix leaves a map that the pilot has moved alone", async () => {
  location.status = "granted";
  await start();
  await pan(...EGLL, 9);
  await act(() => location.allowAt(...KSFO));
  await markerNear(...EGLL);
  await expectCentre(...EGLL);
});

test("Google's view has our settings, and this platform's report across 180° shows both sides", async () => {
  await start();
  expect(googleMap.view.props).toMatchObject({
    provider: "google",
    mapType: "standard",
    userInterfaceStyle: "light",
    rotateEnabled: false,
    toolbarEnabled: false,
  });
  await pan(-17.5, -179.5, 6);
  expect((await markerNear(...NFFN)).bitmap).toBe("large");
  expect(
    markers().filter(({ longitude }) => longitude < 0).length,
  ).toBeGreaterThan(2);
  expect(markers().every(({ longitude }) => Math.abs(longitude) > 175)).toBe(
    true,
  );

  await press("Settings");
  await choose("Satellite");
  expect(googleMap.view.props.mapType).toBe("satellite");
});

test("without a key Google's view is never mounted", async () => {
  googleMap.hasKey = false;
  await start();
  expect(screen.queryByTestId("google-map")).toBeNull();
  expect(
    screen.container.queryAll((node) => node.type === "OutlineMap"),
  ).toHaveLength(1);
});

test("pans are debounced, old markers stay meanwhile, and a late answer never wins", async () => {
  await start();
  await pan(...KSFO, 10);
  await markerNear(...KSFO);

  let release;
  let queries = 0;
  statements.before = (source) =>
    /count\(\*\) AS count FROM \(/.test(source) && ++queries === 1
      ? new Promise((resolve) => (release = resolve))
      : undefined;
  await act(() =>
    [0, 1, 2].forEach((step) => googleMap.view.pan(NFFN[0] + step, NFFN[1], 7)),
  );
  await waitFor(() => expect(release).toBeDefined());
  await pause(350);
  expect(queries).toBe(1);
  await markerNear(...KSFO);

  await pan(...EGLL, 10);
  await markerNear(...EGLL);
  release();
  await pause(100);
  expect(markers().every(({ latitude }) => latitude > 50)).toBe(true);
});

test("a small pan redraws only the markers that changed", async () => {
  await start();
  await pan(...EGLL, 7);
  await markerNear(...EGLL);
  const before = markers().length;
  googleMap.markerRenders = 0;
  await pan(EGLL[0], EGLL[1] + 0.2, 7);
  await waitFor(() => expect(googleMap.markerRenders).toBeGreaterThan(0));
  expect(googleMap.markerRenders).toBeLessThan(before / 5);
});

test("a tap on a cluster zooms in, and a tap on two airports in one spot lists them", async () => {
  await start();
  await pan(48, 10, 3);
  const cluster = await waitFor(() => {
    const found = markers().find(
      ({ bitmap, latitude, longitude }) =>
        /^\d00\+$/.test(bitmap) && latitude > 41 && longitude > 0,
    );
    expect(found).toBeDefined();
    return found;
  });
  await cluster.press();
  await waitFor(() =>
    expect(googleMap.view.camera.zoom).toBeGreaterThanOrEqual(4),
  );

  await press("Find airport");
  await type("Code, name or city", "scgl");
  await press(/^SCGL/);
  await press("Show on map");
  await waitFor(() =>
    expect(
      markers()
        .filter(({ latitude }) => Math.abs(latitude + 34.16917) < 1e-4)
        .map(({ bitmap }) => bitmap)
        .sort(),
    ).toEqual(["chosen", "dot", "small"]),
  );
  await markers()
    .find(({ bitmap }) => bitmap === "chosen")
    .press();
  await see("Which airport?");
  await press(/^SCMR/);
  await see("Elevation");
});

test("Find says what is left out, and a code that cannot have a METAR says so", async () => {
  await start();
  await press("Find airport");
  await type("Code, name or city", "meigs field chicago");
  await see(/Closed airports/);
  await type("Code, name or city", "AR-0328");
  await press(/^AR-0328/);
  await press("Get METAR");
  await see(/can't have a METAR/);
});

test("a route is fitted across 180°, outlasts a fix and a restart, and can be cleared", async () => {
  const waypoints = [
    [-17.76, 177.44],
    [-19, -179],
    [-21.24, -175.15],
  ].map(([lat, lon], order) => ({
    ident: `P${order}`,
    type: "Fix",
    lat,
    lon,
    altitudeFt: null,
  }));
  const database = await openUserDatabase();
  await database.write(async (sql) => {
    await sql.runAsync(
      "INSERT INTO documents VALUES ('p', 'plan', 'Tonga', 'p', 1, 1, 1)",
      [],
    );
    await insertPlan(sql, "p", {
      format: "fms",
      departure: null,
      destination: null,
      totalNm: 1,
      waypoints,
    });
  });
  await storeShownPlan(database, "p");
  location.allowAt(...EGLL);
  await start();
  await waitFor(() =>
    expect(
      markers().filter(({ bitmap }) => bitmap === "waypoint"),
    ).toHaveLength(3),
  );
  expect(markers().map(({ bitmap }) => bitmap)).toContain("position");
  await expectCentre(-19.5, -178.9);
  expect(screen.getByTestId("route").props).toMatchObject({
    geodesic: true,
    coordinates: { length: 3 },
  });

  await press("Clear plan");
  await gone("Clear plan");
  expect(screen.queryByTestId("route")).toBeNull();
  await relaunch();
  await openMap();
  expect(screen.queryByText("Clear plan")).toBeNull();
});

test("airports that cannot be unpacked are reported, and can be tried again", async () => {
  await launch();
  const mend = failStatements(/FROM seal/);
  await openMap();
  await pan(...KSFO, 10);
  await see(/couldn't be unpacked/);
  mend();
  await press("Try again");
  await markerNear(...KSFO);
});

test("on a tablet Nearby is an open panel", async () => {
  setWindow(1024, 768);
  location.allowAt(...KSFO);
  await start();
  await expectNearest("KSFO");
  expect(screen.queryByRole("button", { name: /^Nearby/ })).toBeNull();
});
