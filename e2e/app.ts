import {
  test as base,
  expect,
  type Locator,
  type Page,
} from "@playwright/test";
import { serveExport } from "../scripts/serveExport";
import { startWeatherServer, type WeatherServer } from "../test/weatherServer";

/** Every test gets its own servers and storage, and fails on a crash or a request to anywhere else. */
const test = base.extend<{ weather: WeatherServer; hasWeather: boolean }>({
  hasWeather: [true, { option: true }],
  weather: async ({ browserName: _ }, provide) => {
    const weather = await startWeatherServer();
    await provide(weather);
    await weather.stop();
  },
  baseURL: async ({ weather, hasWeather }, provide) => {
    const server = await serveExport(hasWeather ? weather.origin : undefined);
    await provide(server.origin);
    await server.stop();
  },
  page: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.message));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.goto("/");
    await provide(page);
    expect(faults).toEqual([]);
  },
});

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true });
const press = (page: Page, name: string | RegExp): Promise<void> =>
  button(page, name).first().click();
const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole("radio", { name, exact: true }).click();
const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole("tab", { name }).click();
const field = (page: Page, name: string): Locator =>
  page.getByRole("textbox", { name, exact: true });
const see = (page: Page, text: string | RegExp): Promise<void> =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export { button, choose, expect, field, openTab, press, see, test };
