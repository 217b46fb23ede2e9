import { bindingsFor, DEFAULT_BINDINGS, mergeBindings } from "./catalogue";
import { checkBinding, clashWarning, recordFor } from "./editing";
import { spellKeys, tapKey } from "./keys";

const fsx = bindingsFor(DEFAULT_BINDINGS, "fsx", "12");
const named = (action) => fsx.find((binding) => binding.action === action);

test("every default ships, with its own id, in the stored spelling", () => {
  const count = (sim) =>
    DEFAULT_BINDINGS.filter((binding) => binding.sim === sim).length;
  expect(["fsx", "p3d", "xplane"].map(count)).toEqual([241, 306, 195]);
  expect(new Set(DEFAULT_BINDINGS.map(({ id }) => id)).size).toBe(742);
  for (const binding of DEFAULT_BINDINGS)
    expect(recordFor(binding.id, checkBinding(binding, []).value)).toBeNull();
});

test.each([
  ["shift ctrl f1", "Ctrl+Shift+F1"],
  ["Control + e", "Ctrl+E"],
  ["ctrl-e", "Ctrl+E"],
  ["ctrl--", "Ctrl+-"],
  ["ctrl++", "Ctrl++"],
  ["Ctrl+", "Ctrl"],
  ["numpad plus", "Num +"],
  ["shift+num+", "Shift+Num +"],
  ["option pgdn", "Alt+Page Down"],
  ["shift+num4+num5", "Shift+Num 4+Num 5"],
  ["control period", "Ctrl+."],
  ["Joystick button 3", "Joystick button 3"],
  ["Left Shift", "Left Shift"],
  ["Shift+E, then 2", "Shift+E, then 2"],
  ["1-4", "1-4"],
])("%j is stored as %j", (typed, stored) => {
  expect(spellKeys(typed)).toBe(stored);
  expect(spellKeys(stored)).toBe(stored);
});

test("taps build a combination, and a second tap takes a key back", () => {
  const tap = (...keys) => keys.reduce(tapKey, "");
  expect([
    tap("Shift", "Ctrl"),
    tap("Shift", "F1", "Num +"),
    tap("Alt", "Home", "Alt"),
    tap("F2", "F2"),
  ]).toEqual(["Ctrl+Shift+", "Shift+Num +", "Home", ""]);
});

test("keys clash only within a mode, whatever their spelling", () => {
  expect(clashWarning(fsx, "numpad 8")).toMatch(
    /for “Elevator down \(nose down\)”\./,
  );
  expect(clashWarning(fsx, "Num 8", named("Slew: move left"))).toMatch(
    /for “Slew: move forward”\./,
  );
  expect(clashWarning(fsx, "shift+num5+num4")).toMatch(/Look left and up/);
  expect(clashWarning(fsx, "G", named("Landing gear up/down"))).toBeNull();
  expect(clashWarning(fsx, "9")).toBeNull();
});

test("limits count characters, and a category joins its twin", () => {
  const fields = {
    sim: "fsx",
    category: " engines ",
    action: "🛬".repeat(80),
    keys: "k".repeat(40),
  };
  expect(checkBinding(fields, ["Engines"]).value.category).toBe("Engines");
  expect(
    Object.keys(
      checkBinding({ ...fields, action: "a".repeat(81), keys: " " }, []).errors,
    ),
  ).toEqual(["action", "keys"]);
});

test("a corrected default reaches an unedited binding, and leaves an edited or deleted one alone", () => {
  const [plain, edited, deleted] = DEFAULT_BINDINGS;
  const stored = [
    recordFor(edited.id, { ...edited, keys: "F12" }),
    recordFor(deleted.id, deleted, true),
  ];
  const corrected = [plain, edited, deleted].map((binding) => ({
    ...binding,
    keys: "Home",
  }));
  expect(
    mergeBindings(stored, corrected).map(({ id, keys }) => [id, keys]),
  ).toEqual([
    [plain.id, "Home"],
    [edited.id, "F12"],
  ]);
});
