import { AIRPORT_TYPES, type AirportType } from "../../utils/airports/airport";
import { searchWords, shortForm } from "../../utils/airports/searchWords";
import type { Site } from "../../utils/database/airportSchema";
import { groupRows } from "../../utils/text/groups";
import { type CsvRow, numberOrNull } from "./csv";
import { readRunway } from "./runways";

interface Candidate {
  row: CsvRow;
  site: Omit<Site, "icao" | "codes" | "words">;
}

const AIRPORT_COLUMNS = [
  ...[
    "id",
    "ident",
    "type",
    "name",
    "latitude_deg",
    "longitude_deg",
    "elevation_ft",
    "iso_country",
    "municipality",
  ],
  ...[
    "scheduled_service",
    "icao_code",
    "iata_code",
    "gps_code",
    "local_code",
    "keywords",
  ],
];

const TYPES: Record<string, AirportType | undefined> = {
  large_airport: "large",
  medium_airport: "medium",
  small_airport: "small",
  seaplane_base: "seaplane",
  heliport: "heliport",
};
const TAGGED = /\[duplicate\]|\[delete\]|\(spam\)/i;
const LOOKS_LIKE_CODE = /^[A-Z0-9]{3,4}$/;
const LONG_RUNWAY_FT = 3000;

const preferredCode = (row: CsvRow): string =>
  (row.icao_code || row.gps_code || row.ident).toUpperCase();

/** Leaves out short strips with no public code, and minor sites with no runway on record. */
const isWorthKeeping = ({ row, site }: Candidate): boolean => {
  if (
    site.type === "large" ||
    site.type === "medium" ||
    row.icao_code ||
    row.scheduled_service === "yes"
  )
    return true;
  const hasPublicCode =
    /^[A-Z]{4}$/.test(preferredCode(row)) ||
    row.iata_code !== "" ||
    (row.iso_country === "US" && row.local_code.length === 3);
  return (
    site.runways.length > 0 &&
    (site.type !== "small" ||
      hasPublicCode ||
      (site.longestRunwayFt ?? 0) >= LONG_RUNWAY_FT)
  );
};

const largestFirst = (a: Candidate, b: Candidate): number =>
  AIRPORT_TYPES.indexOf(a.site.type) - AIRPORT_TYPES.indexOf(b.site.type) ||
  Number(b.row.scheduled_service === "yes") -
    Number(a.row.scheduled_service === "yes") ||
  (b.site.longestRunwayFt ?? 0) - (a.site.longestRunwayFt ?? 0) ||
  Number(a.row.id) - Number(b.row.id);

/** Where codes clash, the larger site keeps it, and the other takes the next code that it has. */
const assignCodes = (ordered: readonly Candidate[]): string[] => {
  const taken = new Set<string>();
  const claim = (code: string): boolean =>
    code !== "" && !taken.has(code) && Boolean(taken.add(code));
  return ordered
    .map(({ row }) => [preferredCode(row)].find(claim))
    .map((code, place) => {
      const { row } = ordered[place];
      return (
        code ??
        [row.ident, row.local_code]
          .map((other) => other.toUpperCase())
          .find(claim) ??
        `${row.iso_country}-${row.id}`
      );
    });
};

const searchFields = (
  row: CsvRow,
  icao: string,
): Pick<Site, "codes" | "words"> => {
  const keywords = row.keywords.split(",").map((keyword) => keyword.trim());
  const tiers = [
    [icao],
    [row.iata_code],
    [row.icao_code, row.gps_code, row.ident],
    [row.local_code],
    keywords.filter((keyword) => LOOKS_LIKE_CODE.test(keyword)),
  ];
  const codes: Site["codes"] = [];
  tiers.forEach((tier, priority) => {
    for (const code of tier.map((text) => searchWords(text).join(""))) {
      if (code && !codes.some((other) => other.code === code))
        codes.push({ code, priority });
    }
  });
  // "Côte d'Azur" is found by "azur" too.
  const names = `${icao} ${row.name} ${row.municipality}`;
  const words = [
    ...searchWords(names),
    ...searchWords(names.replace(/['’]/g, " ")).filter(
      (word) => word.length > 1,
    ),
  ];
  return {
    codes,
    words: [
      ...new Set(words.flatMap((word) => [word, shortForm(word) ?? word])),
    ],
  };
};

/** The sites to ship, largest first. */
const selectSites = (
  airports: readonly CsvRow[],
  runways: readonly CsvRow[],
): Site[] => {
  const openRunways = runways.filter(({ closed }) => closed !== "1");
  const runwaysAt = new Map(
    groupRows(openRunways, (row) => row.airport_ref).map(({ title, rows }) => [
      title,
      rows,
    ]),
  );

  const candidates = airports.flatMap((row): Candidate[] => {
    const type = TYPES[row.type];
    if (!type || TAGGED.test(row.name)) return [];
    const [lat, lon] = [
      numberOrNull(row.latitude_deg),
      numberOrNull(row.longitude_deg),
    ];
    if (
      lat === null ||
      lon === null ||
      Math.abs(lat) > 90 ||
      Math.abs(lon) > 180
    )
      throw new Error(`${row.ident} has no valid position`);
    const own = (runwaysAt.get(row.id) ?? []).map((runway) =>
      readRunway(runway, { lat, lon }),
    );
    const site = {
      iata: row.iata_code || null,
      name: row.name,
      city: row.municipality || null,
      country: row.iso_country,
      lat,
      lon,
      elevationFt: numberOrNull(row.elevation_ft),
      type,
      longestRunwayFt:
        Math.max(0, ...own.map(({ lengthFt }) => lengthFt ?? 0)) || null,
      runways: own,
    };
    return [{ row, site }];
  });

  const kept = candidates.filter(isWorthKeeping).sort(largestFirst);
  return assignCodes(kept).map((icao, place) => ({
    ...kept[place].site,
    icao,
    ...searchFields(kept[place].row, icao),
  }));
};

export { AIRPORT_COLUMNS, selectSites };
