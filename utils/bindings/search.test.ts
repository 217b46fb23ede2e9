import * as fc from "fast-check";
import { isHit, readSearches } from "../../test/searches/score";
import { bindingsFor, DEFAULT_BINDINGS, mergeBindings } from "./catalogue";
import { recordFor } from "./editing";
import { createBindingSearch } from "./search";

const SIMS = ["fsx", "p3d", "xplane"];
const lists = Object.fromEntries(
  SIMS.map((sim) => [sim, bindingsFor(DEFAULT_BINDINGS, sim, "12")]),
);
const searches = Object.fromEntries(
  SIMS.map((sim) => [sim, createBindingSearch(lists[sim])]),
);
const find = (sim, text) =>
  searches[sim].find(text).groups.flatMap(({ rows }) => rows);
const actions = (sim, text) => find(sim, text).map(({ action }) => action);

test.each([
  ["first", 0.97],
  ["second", 0.97],
  ["unseen", 0.9],
])(
  "the %s sample searches find a right row among the first three",
  (name, share) => {
    const samples = readSearches(
      `${__dirname}/../../test/searches/${name}.tsv`,
    );
    const hits = samples.filter((sample) =>
      isHit(sample, find(sample.sim, sample.query)),
    );
    expect(hits.length / samples.length).toBeGreaterThanOrEqual(share);
  },
);

test.each(SIMS)(
  "%s: every substring of an action, keys or category finds every row that has it",
  (sim) => {
    const fields = ({ action, keys, category }) => [action, keys, category];
    fc.assert(
      fc.property(
        fc.constantFrom(...lists[sim].flatMap(fields)),
        fc.nat(),
        fc.integer({ min: 1, max: 20 }),
        (field, at, length) => {
          const text = field.slice(at % field.length).slice(0, length);
          const shown = new Set(find(sim, text.toUpperCase()));
          const missing = lists[sim].filter(
            (row) =>
              !shown.has(row) &&
              fields(row).some((other) =>
                other.toLowerCase().includes(text.toLowerCase()),
              ),
          );
          expect(missing).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 400 },
    );
  },
);

test.each(SIMS)(
  "%s: each row's keys put a row on exactly those keys first, a flying one if there is one",
  (sim) => {
    for (const { keys, mode } of lists[sim]) {
      const spoken = keys
        .replace("Ctrl+", "control ")
        .replace("Shift+", "shift ")
        .replace("Num ", "numpad ");
      for (const text of [keys, spoken]) {
        const [first] = find(sim, text);
        expect([text, first.keys]).toEqual([text, keys]);
        if (mode === "main") expect(first.mode).toBe("main");
      }
    }
  },
);

test.each([
  ["fsx", "gear", "Landing gear up/down"],
  ["fsx", "alt", "Altitude hold on/off"],
  ["fsx", "alt h", "Altitude hold on/off"],
  ["fsx", "+", "Zoom in, or increase the selected item"],
  ["fsx", "nose up", "Elevator up (nose up)"],
  ["fsx", "gear down ple", "Landing gear up/down"],
  ["fsx", "What does control E do?", "Start engines automatically"],
  ["fsx", "push back from the gate", "Pushback start/stop"],
  ["fsx", "carburetor heat", "Carburettor heat / engine anti-ice on/off"],
  ["fsx", "eye LS", "Approach mode (ILS) on/off"],
  ["fsx", "nav one hold", "NAV 1 hold on/off"],
  ["fsx", "more flaps", "Flaps down one notch (extend)"],
  ["fsx", "full flaps", "Flaps fully down (extend)"],
  ["fsx", "com 2", "Select COM radio, then press = or -"],
  ["fsx", "brkes", "Apply wheel brakes"],
  ["p3d", "num +", "Observer camera: zoom in"],
  ["xplane", "bring up the map", "Show/hide the map"],
  ["xplane", "heads up display", "Forward view with the HUD"],
])("%s: %j puts %j first", (sim, text, action) => {
  expect(actions(sim, text)[0]).toBe(action);
});

test.each([
  ["xplane", "autopilot"],
  ["xplane", "auto pilot"],
  ["xplane", "heading hold"],
  ["xplane", "pitot heat"],
  ["xplane", "fuel pump"],
  ["xplane", "stall"],
  ["xplane", "ctrl f1"],
  ["fsx", "taxi lights"],
  ["fsx", "hello"],
  ["fsx", "gps"],
  ["xplane", "nav 3"],
  ["fsx", "qwzx vbn"],
  ["fsx", "🛩️"],
  ["fsx", "gear ".repeat(2000)],
])("%s: search %# has no near miss", (sim, text) => {
  expect(actions(sim, text)).toEqual([]);
});

test("the user's own rows get the same vocabulary, in any script", () => {
  const own = (id, action) =>
    recordFor(id, {
      sim: "xplane",
      category: "Mine",
      action,
      keys: "Joystick button 3",
    });
  const search = createBindingSearch(
    bindingsFor(
      mergeBindings([
        own("a", "Autopilot off"),
        own("b", "Höhenruder Закрылки"),
      ]),
      "xplane",
      "12",
    ),
  );
  const first = (text) => search.find(text).groups[0].rows[0].id;
  expect(["auto pilot", "george", "закрылки hohenruder"].map(first)).toEqual([
    "a",
    "a",
    "b",
  ]);
});

test("any text gives each row at most once, and highlighting keeps every character", () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: "binary" }),
    fc.constantFrom("constructor", "__proto__", "\\", "(", "a a a a", "the"),
  );
  fc.assert(
    fc.property(text, (typed) => {
      const { groups, highlighter } = searches.p3d.find(typed);
      const rows = groups.flatMap((group) => group.rows);
      expect(new Set(rows).size).toBe(rows.length);
      for (const { action } of rows.slice(0, 5))
        expect(
          highlighter
            .runs(action)
            .map((run) => run.text)
            .join(""),
        ).toBe(action);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test("one wrong, missing, extra or swapped letter anywhere in a word still finds it", () => {
  const missed = [
    "throttle",
    "spoilers",
    "autopilot",
    "mixture",
    "rudder",
    "pushback",
    "altimeter",
    "elevator",
  ].flatMap((word) =>
    [...word]
      .flatMap((letter, at) => {
        const [before, after] = [word.slice(0, at), word.slice(at + 1)];
        return [
          `${before}q${after}`,
          before + after,
          `${before}q${letter}${after}`,
          before + after.slice(0, 1) + letter + after.slice(1),
        ];
      })
      .filter(
        (slip) =>
          !actions("fsx", slip)
            .slice(0, 3)
            .some((action) => action.toLowerCase().includes(word)),
      ),
  );
  expect(missed).toEqual([]);
});
