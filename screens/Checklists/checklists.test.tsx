import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import * as itemLine from "../../components/Checklists/ItemLine";
import {
  choose,
  failStatements,
  goBack,
  gone,
  labels,
  launch,
  openTab,
  press,
  relaunch,
  see,
  type,
} from "../../test/app";
import { systemModule } from "../../test/fakes/system";
import { BUILT_IN_CHECKLISTS } from "../../utils/checklists/checklist";
import {
  readUserChecklist,
  readUserChecklists,
} from "../../utils/database/checklistQueries";
import { openUserDatabase } from "../../utils/database/connections";

const CUB = "Piper J-3 Cub";
const OIL = "Oil level … Checked";
const tick = (name) => press(name, "checkbox");
const ticked = () =>
  screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel);
const expectTicked = (names) => waitFor(() => expect(ticked()).toEqual(names));
const pressNth = async (name, place) =>
  fireEvent.press((await screen.findAllByRole("button", { name })).at(place));
const typeInLast = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

const stored = async () => {
  const database = await openUserDatabase();
  return Promise.all(
    (await readUserChecklists(database)).map(({ id }) =>
      readUserChecklist(database, id),
    ),
  );
};

const open = async (name) => {
  await openTab("Checklists");
  await type("Search checklists", name.split(",")[0]);
  await press(name);
};

const addItem = async (phase, challenge, response) => {
  await pressNth("Add item", phase);
  await type("Challenge", challenge);
  await type("Response", response);
};

const save = async () => {
  await press("Save");
  await gone("Save");
};

beforeEach(launch);

test("check 5: editing a built-in saves a copy, with its ticks, and leaves the original", async () => {
  await open(`${CUB}, Built-in`);
  await tick(OIL);
  await press("Edit");
  await addItem(0, "Coffee", "Stowed");
  await save();
  await see("Coffee");
  await expectTicked([OIL]);
  expect(await stored()).toMatchObject([
    {
      aircraft: CUB,
      builtIn: false,
      sourceId: BUILT_IN_CHECKLISTS.find(({ aircraft }) => aircraft === CUB).id,
    },
  ]);

  await goBack();
  await waitFor(() =>
    expect(labels(/Cub, /)).toEqual([`${CUB}, Built-in`, `${CUB}, Yours`]),
  );
  await press(`${CUB}, Built-in`);
  await see("Tailwheel");
  expect(screen.queryByText("Coffee")).toBeNull();
});

test("cancelling an edit of a built-in asks, and makes no copy", async () => {
  await open(`${CUB}, Built-in`);
  await press("Edit");
  await type("Aircraft name", "My Cub");
  await goBack();
  await press("Discard");
  await gone("Save");
  expect(await stored()).toEqual([]);
});

test("a tick is felt, redraws one row, and lasts until Reset ticks", async () => {
  await open(`${CUB}, Built-in`);
  await see("Tailwheel");
  const onScreen = labels(/ … /);
  const drawn = jest.spyOn(itemLine, "spokenItem");
  await tick(OIL);
  await expectTicked([OIL]);
  // The list may still be drawing later rows for the first time.
  expect(
    drawn.mock.results
      .map(({ value }) => value)
      .filter((row) => onScreen.includes(row)),
  ).toEqual([OIL]);
  expect(selectionAsync).toHaveBeenCalled();

  await relaunch();
  await open(`${CUB}, Built-in`);
  await expectTicked([OIL]);
  await press("Reset ticks");
  await relaunch();
  await open(`${CUB}, Built-in`);
  await see("Tailwheel");
  expect(ticked()).toEqual([]);
});

test("a tick that cannot be stored is taken back, and says so", async () => {
  await open(`${CUB}, Built-in`);
  failStatements(/INTO checklist_ticks/);
  await tick(OIL);
  await see(/Couldn't save the tick/);
  await expectTicked([]);
});

test("a checklist is written, reordered, renamed and deleted, and the system's index follows", async () => {
  const onIos = (titles) => (Platform.OS === "ios" ? titles : []);
  const indexed = () =>
    systemModule.searchItems
      .slice(BUILT_IN_CHECKLISTS.length)
      .map(({ title }) => title);
  const outline = async () =>
    (await stored())[0].phases.map(({ title, items }) => [
      title,
      ...items.map(({ challenge }) => challenge),
    ]);
  await openTab("Checklists");
  await press("New checklist");
  await press("Save");
  await see("Aircraft name must be 1–80 characters");
  await type("Aircraft name", "Test Twin");
  await choose("Piston twin");
  await addItem(0, "Doors", "Shut");
  await addItem(0, "Belts", "On");
  await press("Move item up");
  await press("Add phase");
  await typeInLast("Phase name", "Walk-round");
  await addItem(-1, "Tyres 🛞 'o' \"k\"", "");
  await addItem(-1, "", "");
  await pressNth("Move phase up", -1);
  await save();
  expect(await outline()).toEqual([
    ["Walk-round", "Tyres 🛞 'o' \"k\""],
    ["Preflight", "Belts", "Doors"],
  ]);
  await waitFor(() => expect(indexed()).toEqual(onIos(["Test Twin"])));

  await tick("Belts … On");
  await tick("Doors … Shut");
  await press("Edit");
  await type("Aircraft name", "Twin Two");
  await press("Edit Belts … On");
  await press("Delete item");
  await pressNth("Delete phase", 0);
  const mend = failStatements(/INTO checklist_items/);
  await press("Save");
  await see(/Couldn't save/);
  expect(await outline()).toHaveLength(2);
  mend();
  await save();
  expect(await outline()).toEqual([["Preflight", "Doors"]]);
  await expectTicked(["Doors … Shut"]);
  await waitFor(() => expect(indexed()).toEqual(onIos(["Twin Two"])));

  await press("Edit");
  await press("Delete");
  await press("Delete checklist");
  await see(/For simulator use only/);
  await waitFor(() => expect(indexed()).toEqual([]));
  expect(await stored()).toEqual([]);
});
