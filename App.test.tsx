import { render, screen } from "@testing-library/react-native";
import App from "./App";
import CrashBoundary from "./components/common/CrashBoundary";
import Label from "./components/common/Label";
import ThemeProvider from "./components/context/ThemeProvider";
import {
  getWasmFile,
  openWasmDatabase,
  putWasmFile,
} from "./scripts/sqlite/wasmSqlite";
import { failStatements, press, see } from "./test/app";

const FILE = "/db/copilot.db";

const fromNewerRelease = async () => {
  const database = await openWasmDatabase(FILE);
  await database.execAsync(
    "CREATE TABLE future (x); PRAGMA user_version = 999",
  );
  await database.closeAsync();
};

test.each([
  ["comes from a newer release", fromNewerRelease, /newer version of this app/],
  [
    "is damaged",
    () => putWasmFile(FILE, new Uint8Array(4096).fill(7)),
    /not a database/,
  ],
])(
  "a database that %s is explained and left as it is",
  async (_, prepare, message) => {
    await prepare();
    const before = await getWasmFile(FILE);
    await render(<App />);
    await see("Couldn't load your saved data");
    await see(message);
    expect(await getWasmFile(FILE)).toEqual(before);
  },
);

test("a first start that fails can be tried again", async () => {
  const mend = failStatements(/CREATE TABLE/);
  await render(<App />);
  await see(/disk is full/);
  mend();
  await press("Try again");
  expect(await screen.findByLabelText("Search bindings")).toBeOnTheScreen();
});

test("a crash shows its cause and can be retried", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error("Wing fell off");
    return <Label>Flying</Label>;
  };
  await render(
    <ThemeProvider>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </ThemeProvider>,
  );
  await see("Wing fell off");
  broken = false;
  await press("Try again");
  await see("Flying");
});
