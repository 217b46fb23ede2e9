import { runwayHeadings } from "../../utils/airports/runwayText";
import { readRunway, RUNWAY_COLUMNS } from "./runways";
import { AIRPORT_COLUMNS, selectSites } from "./sites";
import { plainSurface } from "./surfaces";

const blank = (columns) =>
  Object.fromEntries(columns.map((column) => [column, ""]));
const site = (id, ident, fields) => ({
  ...blank(AIRPORT_COLUMNS),
  id,
  ident,
  type: "small_airport",
  name: ident,
  latitude_deg: "10",
  longitude_deg: "20",
  ...fields,
});
const runway = (fields) => ({
  ...blank(RUNWAY_COLUMNS),
  id: "1",
  le_ident: "09",
  he_ident: "27",
  ...fields,
});
const ENDS = {
  le_latitude_deg: "10",
  le_longitude_deg: "20",
  he_latitude_deg: "10.001",
  he_longitude_deg: "20.01",
};

test("the rule keeps public and long fields, and the larger site keeps a clashing code", () => {
  const airports = [
    site("1", "XX-0001", { gps_code: "ABCD" }),
    site("2", "OLD1", { type: "large_airport", icao_code: "ABCD" }),
    site("3", "XX-0003"),
    site("4", "XX-0004"),
    site("5", "GONE", { type: "closed" }),
    site("6", "TWIN", { type: "large_airport", name: "[Duplicate] Twin" }),
    site("7", "SHUT"),
  ];
  const runways = [
    ["1", "900"],
    ["3", "2999"],
    ["4", "3000"],
    ["5", "9000"],
    ["7", "9000", "1"],
  ].map(([airport_ref, length_ft, closed]) =>
    runway({ airport_ref, length_ft, closed }),
  );
  const sites = selectSites(airports, runways);
  expect(sites.map(({ icao }) => icao)).toEqual(["ABCD", "XX-0004", "XX-0001"]);
  expect(sites[0]).toMatchObject({
    elevationFt: null,
    longestRunwayFt: null,
    codes: [{ code: "abcd" }, { code: "old1" }],
  });
});

test.each([
  [{ le_heading_degT: "97.4" }, "097°T / 277°T"],
  [ENDS, "084°T / 264°T"],
  [{}, "≈090°M / ≈270°M"],
  [{ le_heading_degT: "270" }, "≈090°M / ≈270°M"],
  [{ le_ident: "18", he_ident: "36" }, "≈180°M / ≈360°M"],
  [{ le_ident: "H1", he_ident: "" }, "Unknown"],
])("%j has the heading %s", (fields, expected) => {
  expect(runwayHeadings(readRunway(runway(fields), { lat: 10, lon: 20 }))).toBe(
    expected,
  );
});

test("surfaces become plain words", () => {
  expect(
    ["ASPH-G", "TURF-GRVL-F", "Piçarra", "GRE", "CON", "UNK", "X", ""].map(
      plainSurface,
    ),
  ).toEqual([
    "Asphalt",
    "Grass / gravel",
    "Gravel",
    "Graded earth",
    "Concrete",
    null,
    null,
    null,
  ]);
});
