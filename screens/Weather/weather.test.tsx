import { act, screen, waitFor } from "@testing-library/react-native";
import {
  choose,
  goBack,
  launch,
  openTab,
  press,
  relaunch,
  see,
  type,
} from "../../test/app";
import { weather } from "../../test/fakes/system";
import { openMap } from "../../test/map";
import { metarRecord, startWeatherServer } from "../../test/weatherServer";

let server;
beforeEach(async () => {
  server = await startWeatherServer();
  weather.origin = server.origin;
  await launch();
  await openTab("Weather");
});
afterEach(() => server.stop());

const lookUp = async (code) => {
  await type("ICAO code", code);
  await press("Get METAR");
};

const reopenAfter = async (minutes) => {
  const realNow = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + minutes * 60000);
  await relaunch();
  await openTab("Weather");
};

test("check 7: a report is decoded, and shows with its age when reopened offline", async () => {
  await lookUp(" ksfo ");
  for (const text of [
    "MVFR · Marginal VFR",
    /^METAR KSFO/,
    "280° at 12 kt, gusts 20 kt",
    "10 SM or more",
    "14 °C",
    "1017 hPa",
  ])
    await see(text);
  await server.stop();
  await reopenAfter(29);
  await see(/^Offline/);
  await see("34 min old");
  await see("MVFR · Marginal VFR");
});

test("check 8: a bad code shows the error and makes no request", async () => {
  await lookUp("KS1");
  await see(/four letters or digits/);
  await lookUp("KSFO");
  await see(/^METAR KSFO/);
  expect(server.requests).toEqual(["/api/data/metar?ids=KSFO&format=json"]);
});

test("the cache answers for ten minutes, but not a pull to refresh", async () => {
  await lookUp("KSFO");
  await see(/^METAR KSFO/);
  await reopenAfter(9);
  await see(/^METAR KSFO/);
  expect(server.requests).toHaveLength(1);

  server.replies.KSFO = {
    body: [metarRecord("KSFO", { wspd: 0, wgst: undefined })],
  };
  await act(() =>
    screen.getByTestId("weather").props.refreshControl.props.onRefresh(),
  );
  await see("Calm");
});

test("no report, a failing service and no network each have their message", async () => {
  server.replies.KBAD = { status: 504 };
  await lookUp("ZZZZ");
  await see("No current METAR for ZZZZ");
  await lookUp("KBAD");
  await see("Weather service unavailable");
  await server.stop();
  await lookUp("KSFO");
  await see("Weather unavailable offline");
});

test("a slow reply never replaces a newer station's", async () => {
  let release;
  server.replies.EGLL = {
    body: [metarRecord("EGLL")],
    after: new Promise((resolve) => (release = resolve)),
  };
  await lookUp("EGLL");
  await waitFor(() => expect(server.requests).toHaveLength(1));
  await lookUp("KSFO");
  await see(/^METAR KSFO/);
  release();
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await see(/^METAR KSFO/);
  await choose("EGLL");
  await see(/^METAR EGLL/);
  expect(server.requests).toHaveLength(2);
});

test("ten recent codes are kept, newest first", async () => {
  for (let number = 10; number <= 21; number++) await lookUp(`XX${number}`);
  await see("No current METAR for XX21");
  await relaunch();
  await openTab("Weather");
  await see("No current METAR for XX21");
  expect(
    screen.getAllByText(/^XX\d\d$/).map(({ props }) => props.children),
  ).toEqual(Array.from({ length: 10 }, (_, place) => `XX${21 - place}`));
});

test("Get METAR on an airport opens its report, and settings apply at once and last", async () => {
  await openMap();
  await press("Find airport");
  await type("Code, name or city", "sfo");
  await press(/^KSFO/);
  await press("Get METAR");
  await see("1017 hPa");

  await press("Settings");
  await choose("inHg");
  await choose("P3D");
  await goBack();
  await see("30.02 inHg");
  await openTab("Bindings");
  expect(screen.getByRole("radio", { name: "P3D" })).toBeChecked();
  await relaunch();
  await openTab("Weather");
  await see("30.02 inHg");
});
