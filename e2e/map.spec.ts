import {
  button,
  choose,
  expect,
  field,
  openTab,
  press,
  see,
  test,
} from "./app";
import {
  centreOf,
  drag,
  marker,
  openMapAt,
  savedCamera,
  tapAt,
} from "./mapPage";

test.describe("with location", () => {
  test.use({
    geolocation: { latitude: 37.6, longitude: -122.38 },
    permissions: ["geolocation"],
  });

  test("check 11: the sheet drags open on 20 airports by distance, and one shows its runways", async ({
    page,
    context,
  }) => {
    await openTab(page, "Map");
    await expect(marker(page, "KSFO")).toBeInViewport();
    await expect(page.locator("[data-shape=position]")).toBeInViewport();
    await drag(page, await centreOf(button(page, /^Nearby/)), 0, -300);

    const rows = button(page, / NM, /);
    await expect(rows).toHaveCount(20);
    await expect(rows.first()).toBeInViewport();
    const distances = (await rows.allInnerTexts()).map((text) =>
      Number(/([\d.]+) NM/.exec(text)?.[1]),
    );
    expect(distances).toEqual([...distances].sort((a, b) => a - b));

    await context.setGeolocation({ latitude: 37.72, longitude: -122.22 });
    await expect(rows.first()).toContainText("KOAK");
    await press(page, /^KSFO/);
    await see(page, "Runway 10L / 28R");
    await press(page, "Back");
    await press(page, /^Nearby/);
    await expect(rows).toHaveCount(0);
  });
});

test("from the whole world, clusters lead down to an airport", async ({
  page,
}) => {
  await openTab(page, "Map");
  await see(page, "Nearby needs location");
  const clusters = page.locator("[data-shape=cluster]");
  await expect(clusters.first()).toBeVisible();
  const counts = await page
    .locator("[data-shape]")
    .evaluateAll((all) =>
      all.map((one) => Number(one.getAttribute("data-text")) || 1),
    );
  expect(counts.reduce((sum, count) => sum + count)).toBeGreaterThan(23000);

  const detail = page.getByText("Elevation");
  for (let taps = 0; taps < 10 && !(await detail.isVisible()); taps++) {
    const before = (await savedCamera(page))?.zoom;
    const middle = await page.locator("[data-shape]").evaluateAll((all) => {
      const gaps = all
        .map((one) => one.getBoundingClientRect())
        .map(({ x, y }) => Math.hypot(x - 190, y - 380));
      return gaps.indexOf(Math.min(...gaps));
    });
    await tapAt(page, page.locator("[data-shape]").nth(middle));
    await expect
      .poll(
        async () =>
          (await detail.isVisible()) ||
          (await savedCamera(page))?.zoom !== before,
      )
      .toBe(true);
    await page.waitForTimeout(400);
  }
  await expect(detail).toBeVisible();
});

test("panning across 180° at Fiji keeps both sides, and the region is saved", async ({
  page,
}) => {
  await openMapAt(page, { lat: -17.5, lon: 178.5, zoom: 6 });
  const nausori = await marker(page, "NFNA").elementHandle();
  await drag(page, { x: 280, y: 600 }, -140, 0);
  await expect
    .poll(async () => (await savedCamera(page))?.lon)
    .toBeCloseTo(-178.4, 0);
  await expect(marker(page, "NFNA")).toBeInViewport();
  await expect(marker(page, "NFNK")).toBeInViewport();
  expect((await centreOf(marker(page, "NFNA"))).x).toBeLessThan(
    (await centreOf(marker(page, "NFNK"))).x,
  );

  await tapAt(page, marker(page, "NFNK"));
  await see(page, "Lakeba");
  expect(await nausori?.evaluate((element) => element.isConnected)).toBe(true);
});

test("the buttons and the wheel zoom", async ({ page }) => {
  await openMapAt(page, { lat: 49, lon: 8, zoom: 4 });
  await press(page, "Zoom in");
  await press(page, "Zoom in");
  await expect
    .poll(async () => (await savedCamera(page))?.zoom)
    .toBeCloseTo(6, 1);
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 200);
  await expect
    .poll(async () => (await savedCamera(page))?.zoom)
    .toBeLessThan(5.5);
});

test("Find, Show on map, and Nearby from the map's centre", async ({
  page,
}) => {
  await openTab(page, "Map");
  await press(page, "Find airport");
  await field(page, "Code, name or city").fill("tromso");
  await press(page, /^ENTC/);
  await press(page, "Show on map");
  await expect(page.locator("[data-shape=chosen]")).toBeInViewport();
  await press(page, /^Nearby/);
  await choose(page, "Map centre");
  await expect(button(page, / NM, /).first()).toContainText(
    /ENTC.*0\.[01] NM/s,
  );
});
