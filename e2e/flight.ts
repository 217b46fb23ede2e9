import type { Page } from "@playwright/test";
import { fms, plnAround } from "../test/plans";
import { button, choose, expect, field, openTab, press, see } from "./app";
import { chartPdf, pickFile } from "./files";
import { marker, savedCamera, tapAt } from "./mapPage";

const TO_SAN_FRANCISCO = fms([
  { ident: "KSMF", lat: 38.6954, lon: -121.591 },
  { ident: "DELTA", lat: 38.2, lon: -121.6 },
  { ident: "HILLS", lat: 37.65, lon: -121.8 },
  { ident: "KSFO", lat: 37.6198, lon: -122.3748 },
]);

/** A new user's whole flight, through every screen and its empty and error states. It pauses at each for `look`. */
const flyTheApp = async (
  page: Page,
  look: (name: string) => Promise<void>,
): Promise<void> => {
  const stop = async (name: string, text: string | RegExp): Promise<void> => {
    await see(page, text);
    await look(name);
  };

  await stop("bindings", "Flight controls");
  await choose(page, "X-Plane");
  await field(page, "Search bindings").fill("autopilot");
  await press(page, "Search by voice");
  await stop("bindings-none", "No bindings match");
  await field(page, "Search bindings").fill("brakes");
  await press(page, /^Parking brake/);
  await field(page, "Keys").fill("control shift e");
  await stop("binding-editor", "is also used for");
  await press(page, "Back");
  await stop("question", "Discard your changes?");
  await press(page, "Cancel");
  await field(page, "Keys").fill("control period");
  await press(page, "Save");
  await stop("bindings-search", "Modified");
  await press(page, "Settings");
  await stop("settings", "Pressure unit");
  await press(page, "Back");

  await openTab(page, "Checklists");
  await stop("checklists", "Piston single");
  await press(page, /^Cessna 172/);
  await page.getByRole("checkbox").first().click();
  await stop("checklist-run", "Preflight");
  await press(page, "Edit");
  await field(page, "Aircraft name").fill("");
  await press(page, /^Edit Control lock/);
  await press(page, "Save");
  await stop("checklist-editor", "Aircraft name must be");
  await press(page, "Back");
  await press(page, "Discard");

  await openTab(page, "Weather");
  await stop("weather-empty", "Real-world weather");
  await field(page, "ICAO code").fill("ZZZZ");
  await press(page, "Get METAR");
  await see(page, "No current METAR for ZZZZ");
  await press(page, "Get METAR");
  await stop("weather-errors", "four letters or digits");

  await openTab(page, "Map");
  await expect(page.locator("[data-shape=cluster]").first()).toBeAttached();
  await stop("map-world", "Nearby needs location");

  await openTab(page, "Documents");
  await stop("documents-empty", "No documents yet");
  await pickFile(
    page,
    "San Francisco approach charts, January cycle.pdf",
    await chartPdf(3),
  );
  await see(page, "PDFs");
  await pickFile(page, "Sacramento to SFO.fms", TO_SAN_FRANCISCO);
  await see(page, "Flight plans");
  await pickFile(page, "Broken.pln", plnAround(""));
  await stop("documents", "Couldn't read this flight plan");
  await press(page, "Dismiss");
  await press(page, "Rename or delete Sacramento to SFO");
  await stop("rename", "Rename or delete");
  await press(page, "Cancel");
  await press(page, /^Sacramento to SFO/);
  await stop("plan", "Total distance");
  await press(page, "Show on map");

  await expect(marker(page, "HILLS")).toBeInViewport();
  await stop("map-route", "Clear plan");
  const hasSheet = await button(page, /^Nearby/).isVisible();
  if (hasSheet) await press(page, /^Nearby/);
  await choose(page, "Map centre");
  await stop("map-nearby", /Longest runway/);
  await press(page, "Find airport");
  await field(page, "Code, name or city").fill("san fran");
  await stop("find", /^KSFO/);
  await press(page, /^KSFO, .* SFO/);
  await stop("airport", "Runway 10L / 28R");
  await press(page, "Show on map");
  await expect
    .poll(async () => (await savedCamera(page))?.zoom)
    .toBeCloseTo(11, 1);
  await tapAt(page, page.locator("[data-shape=chosen]"));
  await press(page, "Get METAR");
  await stop("weather", "Marginal VFR");

  await openTab(page, "Documents");
  await press(page, "Back");
  await press(page, /^San Francisco approach/);
  await stop("pdf", "Page 1 of 3");
};

export { flyTheApp };
