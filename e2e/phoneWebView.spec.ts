import { expect, test } from "@playwright/test";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

const BUNDLE = path.join(__dirname, "../dist-phones/www.bundle");

test("the phones' outline map draws from local files and reports across Expo's bridge", async ({
  page,
}) => {
  test.skip(!existsSync(BUNDLE), "Needs: npm run export:phones");
  const props = {
    camera: { lat: -17.8, lon: 178, zoom: 9, serial: 0 },
    markers: [
      {
        key: "airport NFFN",
        lat: -17.76,
        lon: 177.8,
        shape: "large",
        text: "NFFN",
        label: null,
      },
    ],
    route: [],
    dark: false,
  };
  const messages: string[] = [];
  await page.exposeFunction("toPhone", (message: string) =>
    messages.push(message),
  );
  const injected = JSON.stringify({
    EXPO_DOM_HOST_OS: "android",
    initialProps: { names: ["onMove", "onRegion", "onTap"], props },
  });
  await page.addInitScript(
    `window.ReactNativeWebView = { postMessage: (message) => toPhone(message), injectedObjectJson: () => ${JSON.stringify(injected)} }`,
  );
  await page.goto(
    pathToFileURL(
      path.join(
        BUNDLE,
        readdirSync(BUNDLE).find((file) => file.endsWith(".html")) ?? "",
      ),
    ).href,
  );

  await expect(page.locator("[data-text=NFFN]")).toBeInViewport();
  const tileColours = (): Promise<string[]> =>
    page
      .locator("canvas")
      .evaluateAll((tiles: HTMLCanvasElement[]) =>
        tiles.map((tile) =>
          String(tile.getContext("2d")?.getImageData(100, 100, 1, 1).data),
        ),
      );
  // The light theme's land.
  await expect.poll(tileColours).toContain("249,248,243,255");
  await page.touchscreen.tap(200, 400);
  await expect.poll(() => messages.join()).toMatch(/onRegion.*onTap/);
});
