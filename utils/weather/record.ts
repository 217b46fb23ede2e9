import * as v from "valibot";

/** The service leaves out what a station did not report. A value of the wrong kind counts as missing too. */
const orNull = <Value>(
  rule: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> => v.fallback(v.nullable(rule), null);

const recordRules = v.object({
  icaoId: v.string(),
  rawOb: v.pipe(v.string(), v.nonEmpty()),
  /** Unix seconds. */
  obsTime: v.pipe(v.number(), v.minValue(0), v.maxValue(1e11)),
  wdir: orNull(v.union([v.number(), v.literal("VRB")])),
  wspd: orNull(v.number()),
  wgst: orNull(v.number()),
  /** Statute miles, or "10+" and the like. */
  visib: orNull(
    v.union([v.number(), v.pipe(v.string(), v.regex(/^\d+(\.\d+)?\+?$/))]),
  ),
  /** Always hPa. */
  altim: orNull(v.number()),
  temp: orNull(v.number()),
  dewp: orNull(v.number()),
  cover: orNull(v.string()),
  clouds: orNull(
    v.array(v.object({ cover: orNull(v.string()), base: orNull(v.number()) })),
  ),
  fltCat: orNull(v.picklist(["VFR", "MVFR", "IFR", "LIFR"])),
});

type MetarRecord = v.InferOutput<typeof recordRules>;

/** The records in the body of a reply. An empty body has none; a body that is not a list of reports gives null. */
const readRecords = (body: string): MetarRecord[] | null => {
  if (body.trim() === "") return [];
  const reply = v.safeParse(
    v.pipe(v.string(), v.trim(), v.parseJson(), v.array(recordRules)),
    body,
  );
  return reply.success ? reply.output : null;
};

export { readRecords };
export type { MetarRecord };
