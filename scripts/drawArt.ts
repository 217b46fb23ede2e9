// Draws the app's PNGs from their SVG sources: npm run build:art
import { chromium } from "@playwright/test";
import { readFileSync, writeFileSync } from "node:fs";
import { APP_ICONS } from "./art/appIcons";
import { MARKER_BITMAPS, MARKER_INDEX } from "./art/markerBitmaps";
import { CHROMIUM_OPTIONS } from "./chromium";
import { runCommand } from "./runCommand";

const BOLD_FONT = readFileSync(
  require.resolve("@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf"),
  "base64",
);

const drawArt = async (): Promise<void> => {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage();
  await page.setContent(
    `<style>@font-face{font-family:Roboto_700Bold;src:url(data:font/ttf;base64,${BOLD_FONT})} body{margin:0} svg{display:block;width:100vw;height:100vh}</style>`,
  );
  await page.evaluate("document.fonts.load('16px Roboto_700Bold')");
  for (const { file, pixels, svg } of [...APP_ICONS, ...MARKER_BITMAPS]) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.evaluate(
      (markup) => void (document.body.innerHTML = markup),
      svg,
    );
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
  writeFileSync(MARKER_INDEX.file, MARKER_INDEX.source);
};

runCommand(drawArt);
