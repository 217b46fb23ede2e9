import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  choose,
  failStatements,
  goBack,
  gone,
  labels,
  launch,
  press,
  relaunch,
  see,
  type,
} from "../../test/app";

const rows = () => labels(/ — /);
const search = (text) => type("Search bindings", text);
const expectFirstRow = (label) => waitFor(() => expect(rows()[0]).toBe(label));
const GEAR = "Landing gear up/down — G";

const openGear = async () => {
  await search("gear");
  await press(/^Landing gear up\/down/);
};

const add = async (action, keys) => {
  await press("Add binding");
  await type("Action", action);
  await type("Keys", keys);
  await press("Save");
};

beforeEach(launch);

test("check 1: an added X-Plane binding is found, after a restart too", async () => {
  await choose("X-Plane");
  await add("Toggle parking brake", "Ctrl+B");
  await search("parking");
  await waitFor(() =>
    expect(rows()).toContain("Toggle parking brake — Ctrl+B, Yours"),
  );

  await relaunch();
  await search("parking");
  await waitFor(() =>
    expect(rows()).toContain("Toggle parking brake — Ctrl+B, Yours"),
  );
});

test("check 2: Reset to default brings back the keys and clears the mark", async () => {
  await openGear();
  await type("Keys", "shift control j");
  await press("Save");
  await expectFirstRow("Landing gear up/down — Ctrl+Shift+J, Modified");

  await openGear();
  await press("Reset to default");
  await expectFirstRow(GEAR);
});

test("saving a built-in unchanged does not mark it", async () => {
  await openGear();
  await press("Save");
  await gone("Save");
  await expectFirstRow(GEAR);
});

test("only the first simulator picked becomes the default, and the X-Plane version is remembered", async () => {
  await choose("X-Plane");
  await search("f8");
  await expectFirstRow(
    "Mixture to idle cutoff (stops the engine) (X-Plane 12) — F8",
  );
  await choose("11");
  await choose("P3D");

  await relaunch();
  await search("f8");
  await expectFirstRow("Mixture to full rich (X-Plane 11) — F8");
});

test("a row shows its match and its Num Lock note", async () => {
  await search("yaw left");
  await expectFirstRow("Rudder left — Num 0, Num Lock off");
  expect(screen.getAllByTestId("match")[0]).toHaveTextContent("Rudder left");
});

test("no match offers to add the search as a binding", async () => {
  await search("seat belt sign");
  await see("No bindings match");
  await press("Add a binding");
  expect(await screen.findByLabelText("Action")).toHaveDisplayValue(
    "seat belt sign",
  );
  expect(screen.queryByText("Reset to default")).toBeNull();
});

test("keys can be tapped together, and a duplicate warns but saves", async () => {
  await press("Add binding");
  await type("Action", "Feather");
  for (const key of ["Shift", "F1", "Ctrl"]) await press(key, "checkbox");
  await see(/Ctrl\+Shift\+F1 is also used for “Mixture to idle cutoff/);
  await choose("Engines");
  await press("Save");
  await search("ctrl shift f1");
  await waitFor(() =>
    expect(rows()).toEqual([
      "Feather — Ctrl+Shift+F1, Yours",
      "Mixture to idle cutoff (stops the engine) — Ctrl+Shift+F1",
    ]),
  );
});

test("length errors show at their fields", async () => {
  await add("x".repeat(10000), "");
  await see("Action must be 1–80 characters");
  await see("Keys must be 1–40 characters");
});

test("quotes, emoji and pattern characters are kept as text", async () => {
  const action = `🛬 '); DROP TABLE bindings; -- [a-z]+ 100% "x"`;
  await add(action, "Joystick button 3");
  await gone("Save");
  await relaunch();
  await search("[a-z]+ 100%");
  await expectFirstRow(`${action} — Joystick button 3, Yours`);
});

test("a failed save keeps what was typed, and can be tried again", async () => {
  const mend = failStatements(/INSERT/);
  await add("Wipers", "Alt+W");
  await see("Couldn't save. database or disk is full");
  expect(screen.getByLabelText("Action")).toHaveDisplayValue("Wipers");
  mend();
  await press("Save");
  await search("wipers");
  await expectFirstRow("Wipers — Alt+W, Yours");
});

test("a double tap on Save adds one binding", async () => {
  await press("Add binding");
  await type("Action", "Wipers");
  await type("Keys", "Alt+W");
  const save = screen.getByRole("button", { name: "Save" });
  await fireEvent.press(save);
  await fireEvent.press(save);
  await search("wipers");
  await waitFor(() => expect(rows()).toEqual(["Wipers — Alt+W, Yours"]));
});

test("leaving with unsaved changes asks first", async () => {
  await openGear();
  await type("Keys", "H");
  await goBack();
  await press("Cancel");
  expect(screen.getByLabelText("Keys")).toHaveDisplayValue("H");
  await goBack();
  await press("Discard");
  await expectFirstRow(GEAR);
});

test.each([
  ["a built-in", async () => undefined, "gear", GEAR],
  [
    "a user's binding",
    () => add("Wipers", "Alt+W"),
    "wipers",
    "Wipers — Alt+W, Yours",
  ],
])(
  "deleting %s can be undone, and otherwise lasts",
  async (_, prepare, text, label) => {
    await prepare();
    const remove = async () => {
      await search(text);
      await press(label);
      await press("Delete");
      await gone("Save");
      expect(rows()).not.toContain(label);
    };
    await remove();
    await press("Undo");
    await expectFirstRow(label);

    await remove();
    await relaunch();
    await search(text);
    await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
    expect(rows()).not.toContain(label);
  },
);

test("Restore all counts the changes, asks, and leaves user bindings alone", async () => {
  await add("Gear horn", "Alt+G");
  await openGear();
  await press("Delete");
  await press(/^Pump the landing gear/);
  await type("Keys", "F12");
  await press("Save");

  await press("Settings");
  await press("Restore all built-in bindings");
  await see(/discards 2 changes/);
  await press("Restore");
  await see("Built-in bindings restored");
  await goBack();
  await waitFor(() =>
    expect(rows()).toEqual(
      expect.arrayContaining([
        GEAR,
        "Pump the landing gear down by hand (emergency) — Ctrl+G",
        "Gear horn — Alt+G, Yours",
      ]),
    ),
  );
});
