import { fms, plnAround, SIX_POINTS } from "../test/plans";
import { button, expect, field, openTab, press, see, test } from "./app";
import { chartPdf, dropFile, pickFile } from "./files";
import { centreOf, drag } from "./mapPage";

test.beforeEach(({ page }) => openTab(page, "Documents"));

test("check 9: a six-waypoint plan is drawn and fitted, and stays after a reload until cleared", async ({
  page,
}) => {
  const waypoints = page.locator("[data-shape=waypoint]");
  await pickFile(page, "Equator.fms", fms(SIX_POINTS));
  await press(page, /^Equator,/);
  await see(page, "300.2 NM");
  await press(page, "Show on map");
  await expect(waypoints).toHaveCount(6);

  await page.reload();
  await openTab(page, "Map");
  await expect(waypoints).toHaveCount(6);
  const [line, first, last] = await Promise.all([
    page.locator(".outline-route").boundingBox(),
    centreOf(waypoints.first()),
    centreOf(waypoints.last()),
  ]);
  expect(line?.width).toBeCloseTo(last.x - first.x, -1.5);
  await press(page, "Clear plan");
  await expect(waypoints).toHaveCount(0);
});

test("check 10: a plan with no waypoints is refused", async ({ page }) => {
  await pickFile(page, "Empty.pln", plnAround(""));
  await see(page, "Couldn't read this flight plan");
  await see(page, "No documents yet");
});

test("check 12: a dropped PDF is listed, drawn, and reopens at the last page", async ({
  page,
}) => {
  const red = (): Promise<number | undefined> =>
    page
      .getByRole("img", { name: /^Page/ })
      .evaluate(
        (canvas: HTMLCanvasElement) =>
          canvas.getContext("2d")?.getImageData(5, 5, 1, 1).data[0],
      );
  await page.setViewportSize({ width: 507, height: 1024 });
  await dropFile(page, "Approach.PDF", await chartPdf(5));
  await press(page, /^Approach,/);
  await expect.poll(red).toBe(40);
  await press(page, "Next page");
  await press(page, "Next page");
  await press(page, "Zoom in");
  await expect.poll(red).toBe(120);
  await press(page, "Back");
  await press(page, /^Approach,/);
  await see(page, "Page 3 of 5");

  await page.reload();
  await openTab(page, "Documents");
  await press(page, /^Approach,/);
  await see(page, "Page 3 of 5");
  await expect.poll(red).toBe(120);
});

test("a damaged PDF says so, and a swipe renames and deletes it", async ({
  page,
}) => {
  await pickFile(page, "Torn.pdf", "%PDF-1.7 and no more");
  await press(page, /^Torn,/);
  await see(page, "This PDF is damaged");
  await press(page, "Back");

  await drag(page, await centreOf(button(page, /^Torn,/)), -160, 0);
  await press(page, "Rename");
  await field(page, "Name").fill("Mended");
  await press(page, "Save");
  await expect(button(page, "Rename")).toHaveCount(0);
  await drag(page, await centreOf(button(page, /^Mended,/)), -160, 0);
  await press(page, "Delete");
  await press(page, "Delete document");
  await see(page, "No documents yet");
});
