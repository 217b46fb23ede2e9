import { openWasmDatabase, wasmFiles } from "../../scripts/sqlite/wasmSqlite";
import { metarRecord, startWeatherServer } from "../../test/weatherServer";
import { prepareUserDatabase } from "../database/userDatabase";
import { lookUpWeather } from "./lookUp";
import { decodeMetar } from "./metar";
import { readRecords } from "./record";
import service from "./service.json";
import { describeAge, metarFacts } from "./wording";

const decode = (fields) =>
  decodeMetar(
    readRecords(
      JSON.stringify([metarRecord("TEST", { fltCat: undefined, ...fields })]),
    )[0],
    0,
  );
const fact = (name, fields) =>
  Object.fromEntries(metarFacts(decode(fields), "inHg"))[name];
const sky = (cover, base) => ({ cover, clouds: [{ cover, base }] });
const NO_SKY = { cover: undefined, clouds: undefined };

test.each([
  [sky("BKN", 400), "LIFR"],
  [sky("OVX", 0), "LIFR"],
  [sky("OVC", 500), "IFR"],
  [sky("OVC", 1000), "MVFR"],
  [sky("BKN", 3000), "MVFR"],
  [sky("BKN", 3100), "VFR"],
  [sky("SCT", 100), "VFR"],
  [{ ...sky("FEW", 900), visib: 0 }, "LIFR"],
  [{ ...sky("FEW", 900), visib: 1 }, "IFR"],
  [{ ...sky("FEW", 900), visib: 3 }, "MVFR"],
  [{ ...sky("FEW", 900), visib: 5 }, "MVFR"],
  [{ visib: "" }, null],
  [NO_SKY, null],
  [sky("BKN", null), null],
  [
    {
      ...NO_SKY,
      clouds: [],
      rawOb: "METAR TEST 061156Z 00000KT 9999 VV/// 10/10 Q1010 TEMPO NSC",
    },
    null,
  ],
  [
    {
      ...NO_SKY,
      clouds: [],
      visib: "6+",
      rawOb: "METAR TEST 061156Z 00000KT CAVOK 10/10 Q1010",
    },
    "VFR",
  ],
  [{ ...NO_SKY, fltCat: "IFR" }, "IFR"],
])("%j is %s", (fields, category) => {
  expect(decode(fields).flightCategory).toBe(category);
});

test.each([
  ["Wind", { wdir: 0, wspd: 0, wgst: undefined }, "Calm"],
  ["Wind", { wdir: "VRB", wspd: 4, wgst: undefined }, "Variable at 4 kt"],
  ["Wind", { wdir: null, wspd: null }, "Not reported"],
  [
    "Visibility",
    { visib: 4.97, rawOb: "METAR TEST 061156Z 23010KT 210V270 8000 NSC" },
    "8,000 m (4.97 SM)",
  ],
  [
    "Visibility",
    { visib: 0.25, rawOb: "METAR TEST 061156Z 00000KT M1/4SM FG" },
    "Under 0.25 SM",
  ],
  ["Visibility", { visib: "" }, "Not reported"],
  ["Clouds", {}, "Few at 800 ft\nBroken at 2,500 ft"],
  ["Clouds", NO_SKY, "Not reported"],
  ["Temperature", { temp: -0.2 }, "0 °C"],
  ["Dew point", { dewp: undefined }, "Not reported"],
  ["Altimeter", { altim: 1012.9 }, "29.91 inHg"],
])("%s of %j reads %j", (name, fields, text) => {
  expect(fact(name, fields)).toBe(text);
});

test("the age counts from the observation, and is never negative", () => {
  const report = decode({ obsTime: 6000 });
  expect(
    [-5, 34, 180, 3000].map((minutes) =>
      describeAge(report, 6e6 + minutes * 60000),
    ),
  ).toEqual(["0 min old", "34 min old", "3 h old", "2 days old"]);
});

describe("against the stand-in service", () => {
  let server;
  let database;
  const lookUp = (relayed = false) =>
    lookUpWeather(database, { origin: server.origin, relayed }, "KSFO", true);
  beforeEach(async () => {
    (await wasmFiles()).clear();
    database = await prepareUserDatabase(await openWasmDatabase("/weather.db"));
    server = await startWeatherServer();
  });
  afterEach(() => server.stop());

  test.each([{ status: 204 }, { body: "" }, { body: [] }])(
    "%j means no report",
    async (reply) => {
      server.replies.KSFO = reply;
      expect(await lookUp()).toEqual({ report: null, problem: null });
    },
  );

  test.each([
    { status: 429 },
    { status: 502 },
    { status: 400, body: [] },
    { body: "<html>Log in to this Wi-Fi</html>" },
    { body: {} },
    { body: [{}] },
    { body: [metarRecord("EGLL")] },
  ])("failure %# keeps and shows the cached report", async (reply) => {
    const { report } = await lookUp();
    server.replies.KSFO = reply;
    await lookUp();
    expect(await lookUp()).toEqual({ report, problem: "service" });
  });

  test("a timeout counts as offline", async () => {
    expect(service.timeoutMs).toBe(10000);
    const shortened = jest.replaceProperty(service, "timeoutMs", 50);
    server.replies.KSFO.after = new Promise(() => undefined);
    expect(await lookUp()).toEqual({ report: null, problem: "offline" });
    shortened.restore();
  });

  test("a browser knows a host that does not relay", async () => {
    expect((await lookUp(true)).problem).toBe("noRelay");
  });
});
