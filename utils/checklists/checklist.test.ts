import { BUILT_IN_CHECKLISTS } from "./checklist";
import { checkChecklist } from "./draft";
import { groupChecklists } from "./library";

test("the built-ins cover each kind of aircraft from preflight to shutdown, with unique ids, and pass the editor's rules", () => {
  expect(BUILT_IN_CHECKLISTS.length).toBeGreaterThanOrEqual(10);
  expect(
    groupChecklists(BUILT_IN_CHECKLISTS, "").map(({ title }) => title),
  ).toEqual([
    "Piston single",
    "Piston twin",
    "Turboprop",
    "Airliner",
    "Helicopter",
    "Glider",
  ]);
  const ids = BUILT_IN_CHECKLISTS.flatMap(({ id, phases }) => [
    id,
    ...phases.flatMap((phase) => [
      phase.id,
      ...phase.items.map((item) => item.id),
    ]),
  ]);
  expect(new Set(ids).size).toBe(ids.length);
  for (const checklist of BUILT_IN_CHECKLISTS) {
    expect([checklist.phases[0].title, checklist.phases.at(-1).title]).toEqual([
      "Preflight",
      "Shutdown",
    ]);
    expect(checkChecklist(checklist, []).value.phases).toEqual(
      checklist.phases,
    );
  }
});

test.each([
  ["dc3", ["Douglas DC-3"]],
  ["172 CESSNA", ["Cessna 172 Skyhawk (fuel-injected)"]],
  ["glider", ["Schleicher ASK 21"]],
  [".*", []],
])("%j finds %j", (search, expected) => {
  expect(
    groupChecklists(BUILT_IN_CHECKLISTS, search).flatMap(({ rows }) =>
      rows.map(({ aircraft }) => aircraft),
    ),
  ).toEqual(expected);
});
