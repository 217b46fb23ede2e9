import { expect, field, openTab, press, see, test } from "./app";
import type { Page } from "@playwright/test";

const lookUp = async (page: Page, code: string): Promise<void> => {
  await openTab(page, "Weather");
  await field(page, "ICAO code").fill(code);
  await press(page, "Get METAR");
};

test("check 7: a decoded report, then the cached one with its age once the service is gone", async ({
  page,
  weather,
}) => {
  await lookUp(page, "KSFO");
  await see(page, "MVFR · Marginal VFR");
  await press(page, "Refresh");
  await expect.poll(() => weather.requests.length).toBe(2);

  await weather.stop();
  await page.clock.setSystemTime(Date.now() + 29 * 60000);
  await page.reload();
  await openTab(page, "Weather");
  await see(page, "Offline. This is the last report received.");
  await see(page, /^3[45] min old$/);
});

test("check 8: a bad code shows the error and makes no request", async ({
  page,
  weather,
}) => {
  await lookUp(page, "KS1");
  await see(page, "four letters or digits");
  await lookUp(page, "ZZZZ");
  await see(page, "No current METAR for ZZZZ");
  expect(weather.requests).toEqual(["/api/data/metar?ids=ZZZZ&format=json"]);
});

test.describe("on a plain static host", () => {
  test.use({ hasWeather: false });
  test("it says that there is no weather", async ({ page }) => {
    await lookUp(page, "KSFO");
    await see(page, "This copy of the app has no weather");
  });
});
