import { RADIANS } from "../geo/sphere";
import type { Runway, RunwayEnds } from "./airport";

interface Point {
  x: number;
  y: number;
}

interface DrawnRunway extends Point {
  id: number;
  length: number;
  /** Degrees clockwise from up. */
  angle: number;
  labels: (Point & { text: string })[];
}

const MARGIN = 34;
const LABEL_DISTANCE = 16;
const LABEL_STEP = 14;
const LABEL_CLEARANCE = { x: 26, y: 14 };

/** A lone runway needs only a true heading; several need their positions. */
const placeable = (
  runways: readonly Runway[],
): { runway: Runway; ends: RunwayEnds }[] => {
  const [only] = runways;
  if (
    runways.length === 1 &&
    !only.ends &&
    only.heIdent &&
    only.leHeadingDeg !== null &&
    !only.headingFromNumber
  ) {
    return [
      {
        runway: only,
        ends: [
          0,
          0,
          Math.sin(only.leHeadingDeg * RADIANS),
          Math.cos(only.leHeadingDeg * RADIANS),
        ],
      },
    ];
  }
  return runways.flatMap((runway) =>
    runway.ends ? [{ runway, ends: runway.ends }] : [],
  );
};

/** The runways that the data can place, north up and to scale, in a square of this many points. */
const drawRunways = (
  runways: readonly Runway[],
  side: number,
): DrawnRunway[] => {
  const known = placeable(runways);
  const easts = known.flatMap(({ ends }) => [ends[0], ends[2]]);
  const norths = known.flatMap(({ ends }) => [ends[1], ends[3]]);
  const [west, east, south, north] = [
    Math.min(...easts),
    Math.max(...easts),
    Math.min(...norths),
    Math.max(...norths),
  ];
  const scale =
    (side - 2 * MARGIN) / Math.max(east - west, north - south, Number.EPSILON);
  const toPoint = (x: number, y: number): Point => ({
    x: side / 2 + (x - (west + east) / 2) * scale,
    y: side / 2 - (y - (south + north) / 2) * scale,
  });

  // Close parallels would print their numbers on top of each other, so later ones move outwards.
  const written: Point[] = [];
  const label = (
    text: string | null,
    end: Point,
    outwards: number,
  ): DrawnRunway["labels"] => {
    const spot = [0, 1, 2]
      .map((step) => LABEL_DISTANCE + step * LABEL_STEP)
      .map((distance) => ({
        x: end.x + distance * Math.sin(outwards),
        y: end.y - distance * Math.cos(outwards),
      }))
      .find(({ x, y }) =>
        written.every(
          (other) =>
            Math.abs(other.x - x) >= LABEL_CLEARANCE.x ||
            Math.abs(other.y - y) >= LABEL_CLEARANCE.y,
        ),
      );
    if (!text || !spot) return [];
    written.push(spot);
    return [{ ...spot, text }];
  };

  return known.map(({ runway, ends }) => {
    const [low, high] = [toPoint(ends[0], ends[1]), toPoint(ends[2], ends[3])];
    const angle = Math.atan2(high.x - low.x, low.y - high.y);
    return {
      id: runway.id,
      x: (low.x + high.x) / 2,
      y: (low.y + high.y) / 2,
      length: Math.hypot(high.x - low.x, high.y - low.y),
      angle: angle / RADIANS,
      labels: [
        ...label(runway.leIdent, low, angle + Math.PI),
        ...label(runway.heIdent, high, angle),
      ],
    };
  });
};

export { drawRunways };
