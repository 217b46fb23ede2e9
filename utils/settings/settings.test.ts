import { parseSettings } from "./settings";

const DEFAULTS = {
  pressureUnit: "hPa",
  defaultSim: null,
  xplaneVersion: "12",
  mapType: "standard",
  nearbyOrigin: "device",
  recentIcao: [],
};

test.each([null, "", "{cut off", "null", "[]", "7"])(
  "%j gives the defaults",
  (stored) => {
    expect(parseSettings(stored)).toEqual(DEFAULTS);
  },
);

test("a damaged field falls back alone", () => {
  const stored = {
    pressureUnit: "inHg",
    defaultSim: "msfs",
    mapType: 3,
    recentIcao: ["KSFO", 5, "no", "KSFO", "EGLL"],
  };
  expect(parseSettings(JSON.stringify(stored))).toEqual({
    ...DEFAULTS,
    pressureUnit: "inHg",
    recentIcao: ["KSFO", "EGLL"],
  });
});
