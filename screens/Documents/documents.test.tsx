import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import {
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
import { setWindow } from "../../test/fakes/device";
import { disk } from "../../test/fakes/fileSystem";
import { handOver, LIBRARY } from "../../test/incoming";
import { expectCentre, layOutMap, markers } from "../../test/map";
import { fms, plnAround, SIX_POINTS } from "../../test/plans";

const PDF = "%PDF-1.7 a chart";
const host = (name) =>
  waitFor(() => {
    const [found] = screen.container.queryAll((node) => node.type === name);
    expect(found).toBeDefined();
    return found;
  });
const listed = () =>
  labels(/^Rename or delete /).map((label) =>
    label.replace("Rename or delete ", ""),
  );

const pick = async (files) => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: Object.entries(files).map(([name, text]) => ({
      uri: handOver(name, text),
      name,
      size: text.length,
    })),
  });
  await press("Import files");
};

beforeEach(async () => {
  await launch();
  await openTab("Documents");
});

test("check 9: a six-waypoint FMS plan is drawn on the map, and deleting it clears the route", async () => {
  await pick({ "Equator.fms": fms(SIX_POINTS) });
  await press(/^Equator,/);
  // Five legs of one degree: 5 × 60.04 NM.
  for (const text of ["300.2 NM", "6 waypoints", "THREE", "0.0000°N 13.0000°E"])
    await see(text);
  await press("Show on map");
  await layOutMap();
  expect(screen.getByTestId("route").props.coordinates).toEqual(
    SIX_POINTS.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
  );
  await expectCentre(0, 12.5);
  await waitFor(() =>
    expect(
      markers().filter(({ bitmap }) => bitmap === "waypoint"),
    ).toHaveLength(6),
  );

  await openTab("Documents");
  await goBack();
  await press("Rename or delete Equator");
  await press("Delete");
  await press("Delete document");
  await see("No documents yet");
  expect(disk.under(LIBRARY)).toEqual([]);
  await openTab("Map");
  await see("Find airport");
  expect(screen.queryByTestId("route")).toBeNull();
});

test("check 10: a PLN with no waypoints is refused, and Documents is unchanged", async () => {
  await pick({ "Empty.pln": plnAround("") });
  await see("Couldn't read this flight plan");
  await see("It has fewer than two waypoints.");
  await see("No documents yet");
  expect(disk.under(LIBRARY)).toEqual([]);
});

test("check 12: a dropped PDF is listed, opens, and reopens at the last page", async () => {
  await act(() => setWindow(507, 1024));
  await fireEvent(await host("DropView"), "filesDropped", {
    nativeEvent: { files: [{ uri: handOver("Approach.pdf", PDF) }] },
  });
  await press(/^Approach,/);
  const viewer = await host("Pdf");
  const { source } = viewer.props;
  expect(Buffer.from(disk.files.get(source.uri)).toString()).toBe(PDF);
  await fireEvent(viewer, "loadComplete", 9);
  await fireEvent(viewer, "pageChanged", 4, 9);
  await see("Page 4 of 9");
  expect((await host("Pdf")).props.page).toBe(1);

  for (const round of [1, 2]) {
    await relaunch();
    await openTab("Documents");
    await press(/^Approach,/);
    expect([round, (await host("Pdf")).props.page]).toEqual([round, 4]);
    await fireEvent(await host("Pdf"), "pageChanged", 1, 9);
  }
});

test("several files each get a result, and a slow copy shows progress", async () => {
  let finish;
  disk.duringCopy = () => new Promise((resolve) => (finish = resolve));
  await pick({ "Chart.PDF": PDF, "Cat.jpg": "JFIF" });
  await see("Importing Chart.PDF");
  await waitFor(() =>
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 50,
    }),
  );
  finish();
  await see("Unsupported file type");
  await see("Imported");
  expect(listed()).toEqual(["Chart"]);
});

test("a full disk aborts the import with a message", async () => {
  disk.free = 10;
  await pick({ "Chart.pdf": PDF });
  await see("Not enough storage");
  expect(disk.under(LIBRARY)).toEqual([]);
});

test("renaming checks the name and lasts", async () => {
  await pick({ "Chart.pdf": PDF });
  await press("Rename or delete Chart");
  await type("Name", " ");
  await press("Save");
  await see("Name must be 1–120 characters");
  await type("Name", "EGLL ILS 27R / 50% 🛬");
  await press("Save");
  await gone("Save");
  await relaunch();
  await openTab("Documents");
  await waitFor(() => expect(listed()).toEqual(["EGLL ILS 27R / 50% 🛬"]));
});

test.each([
  [
    "Password required or incorrect password.",
    "This PDF is password-protected",
  ],
  ["Load pdf failed. path=/private/x", "This PDF is damaged"],
])("the viewer's error %j gets a plain message", async (message, shown) => {
  await pick({ "Chart.pdf": PDF });
  await press(/^Chart,/);
  await fireEvent(await host("Pdf"), "error", new Error(message));
  await see(shown);
});
