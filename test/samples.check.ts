// Checks against other people's files, which are not in this repository: SAMPLES=FOLDER npm run test:samples
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { decodeMetar } from "../utils/weather/metar";
import { readRecords } from "../utils/weather/record";
import { isHit, readSearches } from "./searches/score";

const sample = (...parts) => path.resolve(process.env.SAMPLES, ...parts);
const readJson = (...parts) =>
  JSON.parse(readFileSync(sample(...parts), "utf8"));
const inspect = (args, input = "") =>
  execFileSync("npm", ["run", "-s", "inspect", "--", ...args], {
    input,
    maxBuffer: 1e9,
  })
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

test("95% of the sample searches hit", () => {
  const searches = readSearches(sample("bindings/queries.tsv"));
  const hits = ["fsx", "p3d", "xplane"].flatMap((sim) => {
    const own = searches.filter((search) => search.sim === sim);
    return inspect(
      ["bindings", sim],
      own.map(({ query }) => `${query}\n`).join(""),
    ).filter((rows, line) => isHit(own[line], rows));
  });
  expect(hits.length / searches.length).toBeGreaterThanOrEqual(0.95);
});

test("every real plan gives its expected answer", () => {
  const plans = readJson("plans/expected.json");
  const near = ({ lat, lon, ...rest }) => ({
    ...rest,
    lat: expect.closeTo(lat, 5),
    lon: expect.closeTo(lon, 5),
  });
  inspect(["plan", ...plans.map(({ file }) => sample("plans", file))]).forEach(
    (plan, line) => {
      const { file, expected } = plans[line];
      const {
        result,
        waypointCount,
        departure,
        destination,
        first,
        last,
        totalNm,
      } = expected;
      expect({
        file,
        ...plan,
        count: plan.waypoints?.length,
        first: plan.waypoints?.[0],
        last: plan.waypoints?.at(-1),
      }).toMatchObject(
        result === "reject"
          ? {
              file,
              error: expect.stringContaining("Couldn't read this flight plan"),
            }
          : {
              file,
              count: waypointCount,
              departure,
              destination,
              first: near(first),
              last: near(last),
              totalNm: expect.closeTo(totalNm, 2),
            },
      );
    },
  );
});

test("every recorded report decodes, and our rule agrees with the service's category", () => {
  const categories = readJson("metar/reports.json").map(
    ({ fltCat }) => fltCat ?? null,
  );
  expect(
    inspect(["metar", sample("metar/reports.json")]).map(
      ({ flightCategory }) => flightCategory,
    ),
  ).toEqual(categories);
  const records = readRecords(
    readFileSync(sample("metar/reports.json"), "utf8"),
  );
  expect(
    records.map(
      (record) => decodeMetar({ ...record, fltCat: null }, 0).flightCategory,
    ),
  ).toEqual(categories);
  expect(
    inspect(["metar", sample("metar/partial-reports.json")]).map(
      ({ flightCategory }) => flightCategory,
    ),
  ).toEqual(["LIFR", "LIFR", "LIFR", "IFR", "IFR"]);
});

test("the airport topics answer", () => {
  expect(inspect(["airports"])[0].length).toBeGreaterThan(27000);
  expect(inspect(["airport", "KSFO"])[0].runways).toHaveLength(4);
  expect(inspect(["find"], "heathrow\n")[0][0].icao).toBe("EGLL");
  expect(inspect(["nearby"], "37.6 -122.38\n")[0][0].icao).toBe("KSFO");
  expect(
    inspect(["view"], "-90 -180 90 180 390 700\n")[0].reduce(
      (sum, { count }) => sum + count,
      0,
    ),
  ).toBeGreaterThan(20000);
});
