import * as fc from "fast-check";
import {
  fms,
  kmlAround,
  kmlLine,
  pln,
  plnAround,
  plnPoint,
  SIX_POINTS,
  windingRoute,
  WRITERS,
} from "../../test/plans";
import { PlanError } from "./limits";
import { parsePlan } from "./parsePlan";

const parse = (text) => parsePlan(Buffer.from(text));
const places = (text) =>
  parse(text).waypoints.map(({ lat, lon }) => [lat, lon]);
const FORMATS = Object.entries(WRITERS);
const HOME = plnPoint("HOME", "1,2,3");
const pin = (name, coordinates) =>
  `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

test.each(FORMATS)(
  "%s: the total is the sum of the legs, however the file was saved",
  (format, write) => {
    const text = write(SIX_POINTS);
    const plan = parse(text);
    expect(plan).toMatchObject({
      format,
      totalNm: expect.closeTo((5 * 3440.065 * Math.PI) / 180, 6),
      waypoints: SIX_POINTS.map(({ lat, lon }) => ({
        lat,
        lon,
        altitudeFt: 5000,
      })),
    });
    const utf16 = () => Buffer.from(`\ufeff${text}`, "utf16le");
    const saved = [
      text.replaceAll("\n", "\r\n"),
      text.replaceAll("\n", "\r"),
      `\ufeff${text}`,
      `\n${text}\n\n`,
    ].map((other) => Buffer.from(other));
    for (const bytes of [
      ...saved,
      utf16(),
      utf16().swap16(),
      Buffer.from(text, "latin1"),
    ])
      expect(parsePlan(bytes)).toEqual(plan);
  },
);

test.each([
  [`S25* 30' 00.00",W0* 15' 0.00",+4095.00`, [-25.5, -0.25, 4095]],
  [`N10Â° 30' 0",E020Â° 0' 36", 003570.00`, [10.5, 20.01, 3570]],
  [`N10&#176; 30&apos; 0&quot;,E20&#176; 0' 0",-000015.00`, [10.5, 20, -15]],
  [`N10° 0' 1,80",E20° 0' 3,60",+000078,00`, [10.0005, 20.001, 78]],
  [`N10° 30.6',E20° 15.0'`, [10.51, 20.25, null]],
  ["54.25 , -130.5,+116.0", [54.25, -130.5, 116]],
])("PLN position %s", (position, [lat, lon, altitudeFt]) => {
  expect(
    parse(plnAround(plnPoint("1E2", position) + HOME)).waypoints[0],
  ).toEqual({
    ident: "1E2",
    type: "User",
    lat: expect.closeTo(lat, 9),
    lon: expect.closeTo(lon, 9),
    altitudeFt,
  });
});

test("PLN prefers the ICAO ident, and takes a bare ampersand and any number of escapes", () => {
  const hamburg = plnPoint("Hamburg", "53,9,0").replace(
    "</ATCWaypoint>",
    "<ICAO><ICAOIdent>EDDH</ICAOIdent></ICAO></ATCWaypoint>",
  );
  const escaped = pln(windingRoute(3000))
    .replaceAll("°", "&#176;")
    .replaceAll("' ", "&apos; ");
  expect(
    parse(
      plnAround(
        `<Title>There & back</Title><DepartureID>EDDH</DepartureID>${hamburg}${HOME}`,
      ),
    ),
  ).toMatchObject({
    departure: "EDDH",
    destination: null,
    waypoints: [{ ident: "EDDH" }, {}],
  });
  expect(parse(escaped)).toEqual(parse(pln(windingRoute(3000))));
});

test("FMS 3 skips padding, keeps a zero longitude, and ignores its count and a sixth column", () => {
  const text =
    "A\n3 version\n1\n9\n28 +51_+000 0 51.5 0.000000 7\n1\tEGLL 83 51.47 -0.46\n0 ---- 0.0 0.0 0.0";
  expect(parse(text)).toMatchObject({
    departure: null,
    destination: "EGLL",
    waypoints: [{ lon: 0 }, { altitudeFt: 83 }],
  });
});

test("FMS 1100 takes its ends from the header, unless that is empty", () => {
  expect(
    parse(fms(SIX_POINTS).replace("NUMENR", "ADEP KSFO\nDES\nNUMENR")),
  ).toMatchObject({ departure: "KSFO", destination: "ZZZZ" });
});

test("KML uses one geometry: joined lines, else the track, else the points", () => {
  const pins =
    pin("EGLC", "1,1") +
    `<Folder>${pin("MID", "2,2")}</Folder>` +
    pin("LFQQ Airport", "3,3.01");
  const track =
    "<Placemark><gx:Track><gx:coord>1 1.01 0</gx:coord><gx:coord>3 3 0</gx:coord></gx:Track></Placemark>";
  const lines = kmlLine("1,1 2, 2") + kmlLine("2,2 3,3") + kmlLine("8,8 9,9");
  expect(parse(kmlAround(pins + track + lines))).toMatchObject({
    departure: "EGLC",
    destination: "LFQQ",
    waypoints: [{ ident: "EGLC" }, { ident: "MID" }, { ident: null }],
  });
  expect(places(kmlAround(pins + track))).toEqual([
    [1.01, 1],
    [3, 3],
  ]);
  expect(places(kmlAround(pins).replace(/<(\/?)(?=\w)/g, "<$1kml:"))).toEqual([
    [1, 1],
    [2, 2],
    [3.01, 3],
  ]);
});

test.each([
  [/fewer than two/, plnAround("")],
  [/fewer than two/, kmlAround(pin("ONLY", "1,1"))],
  [
    /MSFS 2024/,
    plnAround(
      `<AppVersion><AppVersionMajor>12</AppVersionMajor></AppVersion>${HOME}<ATCWaypoint/>${HOME}`,
    ),
  ],
  [
    /Waypoint 2 \(LOST\) has no readable position/,
    plnAround(HOME + plnPoint("LOST", "") + HOME),
  ],
  [
    /Waypoint 1 \(FAR\) has coordinates out of range/,
    plnAround(plnPoint("FAR", `N91° 0' 0",E0° 0' 0"`) + HOME),
  ],
  [/“1,x” has no readable position/, kmlAround(kmlLine("1,1 1,x 2,2"))],
  [/Line 10 has no readable position/, fms(SIX_POINTS).slice(0, -12)],
  [/Line 6 has no readable position/, fms(SIX_POINTS).replace("11 ONE", "ONE")],
  [/cut off/, pln(SIX_POINTS).split('<ATCWaypoint id="FOUR"')[0]],
  [/FS2004/, "[flightplan]\ntitle=Old"],
  [/version 7/, "I\n7 version\n"],
  [/empty/, ""],
  [/not a KML, PLN or FMS/, "<html></html>"],
  [/entities/, `<!DOCTYPE kml [<!ENTITY a "aa">]>${kmlAround("&a;")}`],
  [/nested/, kmlAround("<Folder>".repeat(100000))],
  [/20 MB/, " ".repeat(20_000_001)],
  ...FORMATS.map(([, write]) => [/50,000 points/, write(windingRoute(50001))]),
])("refused with %s", (cause, text) => {
  expect(() => parse(text)).toThrow(cause);
});

test.each(FORMATS)("%s: 50,000 points are read", (_, write) => {
  expect(parse(write(windingRoute(50000))).waypoints).toHaveLength(50000);
});

test.each(FORMATS)(
  "%s: a cut or mutated file gives a sound plan or a refusal",
  (_, write) => {
    const original = Buffer.from(write(SIX_POINTS));
    const place = fc.nat(original.length - 1);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 4 }),
        fc.option(place, { freq: 2 }),
        (changes, cut) => {
          const bytes = Buffer.from(original);
          for (const [at, byte] of changes) bytes[at] = byte;
          let plan;
          try {
            plan = parsePlan(bytes.subarray(0, cut ?? bytes.length));
          } catch (error) {
            return expect(error).toBeInstanceOf(PlanError);
          }
          expect(plan.waypoints.length).toBeGreaterThan(1);
          return expect(Number.isFinite(plan.totalNm)).toBe(true);
        },
      ),
      { seed: 6, numRuns: 1500 },
    );
  },
);
