import { bearingDeg, distanceNm, greatCirclePath } from "./sphere";
import { fitCamera, normaliseRegion } from "./viewport";

const PHONE = { width: 390, height: 700 };
const region = (
  longitude,
  longitudeDelta,
  latitude = -17,
  latitudeDelta = 60,
) => ({ latitude, longitude, latitudeDelta, longitudeDelta });
const lonsOf = (reported, size = PHONE) => {
  const { box, camera } = normaliseRegion(reported, size);
  return [box.west, camera.lon, box.east];
};

test.each([
  ["an ordinary view", region(10, 40), [-10, 10, 30]],
  ["Android across 180°", region(168, -314), [145, 168, -169]],
  ["iOS across 180°", region(190, 40), [170, -170, -150]],
  ["Leaflet two worlds to the west", region(-710, 40), [-10, 10, 30]],
  ["a view wider than the world", region(30, 500, 0, 170), [-180, 30, 180]],
  ["corners that meet", region(30, 0, 0, 170), [-180, 30, 180]],
])("%s", (_, reported, expected) => {
  expect(lonsOf(reported)).toEqual(expected);
});

test("a span that has wrapped round the world is recognised by its latitudes", () => {
  expect(lonsOf(region(0, 120, 0, 150), { width: 1366, height: 660 })).toEqual([
    -180, 0, 180,
  ]);
});

test("a view that reaches Mercator's edge takes in the pole", () => {
  expect(normaliseRegion(region(0, 40, -80, 10.1), PHONE).box).toMatchObject({
    south: -90,
    north: -74.95,
  });
});

test.each([region(NaN, 10), region(0, 0, 0, 0), region(0, Infinity)])(
  "nonsense gives null",
  (reported) => {
    expect(normaliseRegion(reported, PHONE)).toBeNull();
  },
);

test("distance and bearing", () => {
  const origin = { lat: 0, lon: 179.5 };
  expect(distanceNm(origin, { lat: 0, lon: -179.5 })).toBeCloseTo(
    (3440.065 * Math.PI) / 180,
    9,
  );
  expect(
    [
      { lat: 0, lon: -179 },
      { lat: -5, lon: 179.5 },
      { lat: 0, lon: 170 },
    ].map((to) => bearingDeg(origin, to)),
  ).toEqual([90, 180, 270]);
});

test("Tokyo to San Francisco bows north, and is fitted over the Pacific", () => {
  const path = greatCirclePath([
    { lat: 35.8, lon: 140.4 },
    { lat: 37.6, lon: -122.4 },
  ]);
  expect(Math.max(...path.map(({ lat }) => lat))).toBeCloseTo(48.4, 0);
  expect(fitCamera(path, PHONE, 11).lon).toBeCloseTo(-171);
});
