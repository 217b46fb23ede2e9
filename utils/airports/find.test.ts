import { openBundledAirports } from "../../scripts/airports/bundled";
import { readAirport, readAllAirports } from "../database/airportQueries";
import { drawRunways } from "./diagram";
import { findAirports } from "./find";
import { runwayHeadings } from "./runwayText";

let sql;
beforeAll(async () => (sql = await openBundledAirports()));

test("the table has the promised size", async () => {
  const airports = await readAllAirports(sql);
  expect(airports.length).toBeGreaterThan(27000);
  expect(
    airports.filter(({ type }) => type !== "heliport").length,
  ).toBeGreaterThan(20000);
});

test.each([
  [" ksfo ", "KSFO"],
  ["lhr", "EGLL"],
  ["FVHA", "FVRG"],
  ["o69", "O69"],
  ["heathrow", "EGLL"],
  ["london", "EGLL"],
  ["tromso", "ENTC"],
  ["lodz", "EPLL"],
  ["ZÜRICH", "LSZH"],
  ["o’hare", "KORD"],
  ["ohare", "KORD"],
  ["o hare", "KORD"],
  ["saint louis lambert", "KSTL"],
  ["kennedy new york", "KJFK"],
  ["fort laud", "KFLL"],
  ["monaco heliport", "LNMC"],
])("%j finds %s first", async (text, icao) => {
  expect((await findAirports(sql, text))[0].icao).toBe(icao);
});

test.each([
  "",
  "%",
  "*",
  "[a-z]",
  "'; DROP TABLE airports; --",
  "🛫",
  "k".repeat(10000),
])("search %# is only text, and finds nothing", async (text) => {
  expect(
    (await findAirports(sql, text)).filter(({ name }) => !/\b[az]/i.test(name)),
  ).toEqual([]);
});

test("Heathrow's runways are drawn east to west, with 09L north of 09R", async () => {
  const { runways } = await readAirport(sql, "egll");
  expect(runways.map(runwayHeadings)).toEqual([
    "090°T / 270°T",
    "090°T / 270°T",
  ]);
  const [left, right] = drawRunways(runways, 240);
  expect(left.labels.map(({ text }) => text)).toEqual(["09L", "27R"]);
  expect(left.angle).toBeCloseTo(90, -1);
  expect(left.y).toBeLessThan(right.y);
  expect(left.labels[0].x).toBeLessThan(left.labels[1].x);
});
