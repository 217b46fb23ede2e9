import * as fc from "fast-check";
import { openBundledAirports } from "../../scripts/airports/bundled";
import { viewportAt } from "../../test/viewports";
import { readAllAirports } from "../database/airportQueries";
import { countCells } from "../database/mapQueries";
import { distanceNm, wrapLon } from "../geo/sphere";
import { offsetFrom } from "../geo/viewport";
import { cellOf } from "./cells";
import { layOutMarkers } from "./markers";
import { nearbyAirports } from "./nearby";
import { resolveTap } from "./tap";
import { airportsInView } from "./view";

let sql;
let onMap;
beforeAll(async () => {
  sql = await openBundledAirports();
  onMap = (await readAllAirports(sql)).filter(
    ({ type }) => type !== "heliport",
  );
});

const PHONE = { width: 390, height: 700 };
const SIZES = [
  { width: 320, height: 400 },
  PHONE,
  { width: 1024, height: 1366 },
  { width: 2560, height: 1440 },
];
const HARD_PLACES = [
  [90, 0],
  [-90, 0],
  [-89.9, 170],
  [0, 180],
  [-17, -180],
  [52, 179.9],
  [-48.9, -123.4],
  [0, 0],
  [38, -97],
  [49, 8],
];

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const places = fc
  .oneof(
    fc.tuple(between(-90, 90), between(-180, 180)),
    fc.constantFrom(...HARD_PLACES),
  )
  .map(([lat, lon]) => ({ lat, lon }));

const boxOf = (camera, size) => viewportAt(camera, size).box;
const holds = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);
const codes = (airports) => airports.map(({ icao }) => icao).sort();
const cellName = ({ x, y }) => `${x}/${y}`;

const checkView = async (camera, size, database = sql) => {
  const box = boxOf(camera, size);
  const inBox = onMap.filter((airport) => holds(box, airport));
  const { airports, clusters } = await airportsInView(database, box, size);
  expect(airports.length + clusters.length).toBeLessThanOrEqual(500);
  if (inBox.length <= 500)
    return expect([codes(airports), clusters]).toEqual([codes(inBox), []]);

  const { level } = clusters[0].cell;
  const shown = new Map([
    ...clusters.map(({ cell, count }) => [cellName(cell), count]),
    ...airports.map((airport) => [cellName(cellOf(airport, level)), 1]),
  ]);
  expect(shown.size).toBe(airports.length + clusters.length);
  expect(
    inBox.filter((airport) => !shown.has(cellName(cellOf(airport, level)))),
  ).toEqual([]);
  const counted = new Map();
  for (const name of onMap.map((airport) => cellName(cellOf(airport, level))))
    if (shown.has(name)) counted.set(name, (counted.get(name) ?? 0) + 1);
  expect(Object.fromEntries(shown)).toEqual(Object.fromEntries(counted));

  const zoom = Math.max(camera.zoom, Math.log2(size.width / 256));
  const overlaps = clusters.filter((a, at) =>
    clusters
      .slice(at + 1)
      .some(
        (b) => Math.hypot(...Object.values(offsetFrom({ ...a, zoom }, b))) < 44,
      ),
  );
  return expect(overlaps).toEqual([]);
};

test("any view holds exactly its airports, or counts each once in bubbles that do not overlap", () =>
  fc.assert(
    fc.asyncProperty(
      places,
      between(0, 8),
      fc.constantFrom(...SIZES),
      (place, zoom, size) => checkView({ ...place, zoom }, size),
    ),
    { seed: 3, numRuns: 200 },
  ));

test("cells counted when asked agree with the stored ones", async () => {
  const { x, y } = cellOf({ lat: 34, lon: -118 }, 8);
  const total = async (level) => {
    const side = 2 ** (level - 8);
    const cells = await countCells(sql, {
      level,
      left: x * side,
      right: (x + 1) * side - 1,
      top: y * side,
      bottom: (y + 1) * side - 1,
    });
    return cells.reduce((sum, { count }) => sum + count, 0);
  };
  expect(await total(8)).toBeGreaterThan(10);
  expect(await total(13)).toBe(await total(8));
});

test("the 500th airport is shown, and the 501st brings counts", async () => {
  const byLatitude = onMap.map(({ lat }) => lat).sort((a, b) => b - a);
  const view = (count) =>
    airportsInView(
      sql,
      { south: byLatitude[count - 1], north: 90, west: -180, east: 180 },
      PHONE,
    );
  expect((await view(500)).airports).toHaveLength(500);
  expect((await view(501)).clusters.length).toBeGreaterThan(0);
});

test("a pan never regroups or moves a cluster", async () => {
  const at = async (lat, lon) =>
    (await airportsInView(sql, boxOf({ lat, lon, zoom: 4 }, PHONE), PHONE))
      .clusters;
  const [before, after] = [await at(48, 8), await at(51.3, 12.7)];
  const shared = after.filter(({ cell }) =>
    before.some((other) => cellName(other.cell) === cellName(cell)),
  );
  expect(shared.length).toBeGreaterThan(30);
  expect(before).toEqual(expect.arrayContaining(shared));
});

test("Nearby is the exact 20 closest, anywhere", () =>
  fc.assert(
    fc.asyncProperty(places, async (place) => {
      const expected = Float64Array.from(onMap, (airport) =>
        distanceNm(place, airport),
      )
        .sort()
        .slice(0, 20);
      expect(
        (await nearbyAirports(sql, place)).map((airport) => airport.distanceNm),
      ).toEqual([...expected].map((nm) => expect.closeTo(nm, 4)));
    }),
    { seed: 4, numRuns: 120 },
  ));

test("views and Nearby reach every table through an index", async () => {
  const steps = [];
  const explaining = {
    getAllAsync: async (source, params) => {
      steps.push(
        ...(await sql.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, params)).map(
          ({ detail }) => detail,
        ),
      );
      return sql.getAllAsync(source, params);
    },
  };
  for (const zoom of [1, 7])
    await checkView({ lat: -17, lon: 179, zoom }, PHONE, explaining);
  await nearbyAirports(explaining, { lat: -17, lon: 179 });
  expect(steps).toContain(
    "SEARCH points USING PRIMARY KEY (band=? AND lon>? AND lon<?)",
  );
  expect(
    steps.filter((step) => /^SCAN (points|cells|a|airports)\b/.test(step)),
  ).toEqual([]);
});

const markersAt = async (camera) => {
  const box = boxOf(camera, PHONE);
  return layOutMarkers(await airportsInView(sql, box, PHONE), [], {
    ...PHONE,
    box,
    camera,
  });
};

test("crowded airports shrink to dots, larger ones keep their shape, and the order is by key", async () => {
  const markers = await markersAt({ lat: 51.5, lon: 0, zoom: 6.3 });
  const keys = markers.map(({ key }) => key);
  expect(keys).toEqual([...keys].sort());
  expect(markers.find(({ icao }) => icao === "EGLL").shape).toBe("large");
  expect(markers.find(({ icao }) => icao === "EGWU").shape).toBe("dot");
});

test("tapping clusters always zooms in by a level or more, and ends at an airport", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (pick) => {
      let camera = { lat: 20, lon: wrapLon(pick), zoom: 1 };
      for (;;) {
        const markers = await markersAt(camera);
        const outcome = await resolveTap(
          sql,
          markers[pick % markers.length],
          markers,
          camera,
          PHONE,
        );
        if (outcome.kind !== "zoom")
          return expect(outcome.codes).toContain(
            markers[pick % markers.length].icao,
          );
        expect(outcome.camera.zoom).toBeGreaterThanOrEqual(
          Math.min(16, camera.zoom + 1),
        );
        camera = outcome.camera;
      }
    }),
    { seed: 5, numRuns: 40 },
  ));
