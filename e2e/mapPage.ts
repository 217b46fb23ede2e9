import { expect, type Locator, type Page } from "@playwright/test";
import type { Camera } from "../utils/geo/viewport";

const CAMERA_KEY = "copilot.mapCamera";

const marker = (page: Page, text: string): Locator =>
  page.locator(`[data-text="${text}"]`).first();
const savedCamera = (page: Page): Promise<Camera | null> =>
  page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "null"),
    CAMERA_KEY,
  );

/** Reloads with this as the last region, and opens the map. */
const openMapAt = async (page: Page, camera: Camera): Promise<void> => {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [CAMERA_KEY, JSON.stringify(camera)],
  );
  await page.reload();
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.locator("[data-shape]").first()).toBeAttached({
    timeout: 15000,
  });
};

const centreOf = async (target: Locator): Promise<{ x: number; y: number }> => {
  const box = await target.boundingBox();
  if (!box) throw new Error("It is not on screen");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

const tapAt = async (page: Page, target: Locator): Promise<void> => {
  const { x, y } = await centreOf(target);
  await page.touchscreen.tap(x, y);
};

/** Drags with the mouse, and rests before letting go so that nothing glides on. */
const drag = async (
  page: Page,
  from: { x: number; y: number },
  dx: number,
  dy: number,
): Promise<void> => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 8 });
  await page.waitForTimeout(120);
  await page.mouse.up();
};

export { centreOf, drag, marker, openMapAt, savedCamera, tapAt };
