import type { Page } from "@playwright/test";
import type axe from "axe-core";
import { expect, test } from "./app";
import { flyTheApp } from "./flight";

const seriousViolations = async (page: Page): Promise<string[]> => {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  return page.evaluate(async () => {
    const { violations } = await (
      window as unknown as { axe: typeof axe }
    ).axe.run();
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  });
};

/** Controls that are under 44 pt, or that stick out sideways from anything but a sideways list. */
const misfits = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        "button, input, [role=button], [role=radio], [role=checkbox], [role=tab]",
      ),
    ]
      .filter(
        (control) =>
          control.checkVisibility() && !control.closest("[aria-hidden=true]"),
      )
      .filter((control) => {
        const { width, height, right } = control.getBoundingClientRect();
        const scrolls =
          getComputedStyle(control.parentElement?.parentElement ?? control)
            .overflowX === "auto";
        return (
          Math.min(width, height) < 43.9 ||
          (right > window.innerWidth + 1 && !scrolls)
        );
      })
      .map(
        (control) =>
          control.getAttribute("aria-label") ?? control.textContent ?? "",
      ),
  );

/** A browser has no text-size setting that reaches the app, so this enlarges text as a phone's would. */
const enlargeText = (page: Page): Promise<unknown> =>
  page.addStyleTag({
    content: `:is(div[dir=auto], h1, input):not([aria-hidden=true], [role=img], [role=tab] *, [role=img] *, :is(div[dir=auto], h1) *) { zoom: 1.4 }`,
  });

const LOOKS = [
  ...[320, 390, 1024].flatMap((width) =>
    (["light", "dark"] as const).map((colorScheme) => ({
      width,
      colorScheme,
      largeText: false,
    })),
  ),
  { width: 320, colorScheme: "light" as const, largeText: true },
];
const HEIGHTS: Record<number, number> = { 320: 568, 390: 844, 1024: 768 };

for (const { width, colorScheme, largeText } of LOOKS) {
  const name = `${width}-${largeText ? "large-text" : colorScheme}`;
  test.describe(name, () => {
    test.use({ viewport: { width, height: HEIGHTS[width] }, colorScheme });

    test("a whole flight stays on our servers, and every screen is accessible", async ({
      page,
    }) => {
      test.slow();
      if (largeText) await enlargeText(page);
      await flyTheApp(page, async (screen) => {
        // Lets a pressed control and a floating label settle.
        await page.waitForTimeout(400);
        await page.screenshot({
          path: `test-results/screens/${name}/${screen}.png`,
        });
        expect
          .soft(
            [...(await seriousViolations(page)), ...(await misfits(page))],
            screen,
          )
          .toEqual([]);
      });
    });
  });
}
