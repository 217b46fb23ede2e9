import { button, choose, expect, field, press, see, test } from "./app";

test("check 1: an added binding is found after a reload", async ({ page }) => {
  await choose(page, "X-Plane");
  await press(page, "Add binding");
  await field(page, "Action").fill("Toggle parking brake");
  await field(page, "Keys").fill("Ctrl+B");
  await press(page, "Save");
  await expect(field(page, "Search bindings")).toBeVisible();

  await page.reload();
  await field(page, "Search bindings").fill("parking");
  await expect(
    button(page, "Toggle parking brake — Ctrl+B, Yours"),
  ).toBeInViewport();
});

test("check 2: an edit and its reset each survive a reload", async ({
  page,
}) => {
  const reloadAndFind = async (label: string): Promise<void> => {
    await expect(button(page, label)).toBeVisible();
    await page.reload();
    await field(page, "Search bindings").fill("gear");
    await press(page, label);
  };
  await field(page, "Search bindings").fill("gear");
  await press(page, "Landing gear up/down — G");
  await field(page, "Keys").fill("alt g");
  await press(page, "Save");
  await reloadAndFind("Landing gear up/down — Alt+G, Modified");
  await press(page, "Reset to default");
  await reloadAndFind("Landing gear up/down — G");
  await expect(field(page, "Keys")).toHaveValue("G");
});

test("a new search shows its best match even after scrolling, and a huge paste does no harm", async ({
  page,
}) => {
  await button(page, /^Rudder left/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, /^Rudder left/)).toHaveCount(0);
  await field(page, "Search bindings").pressSequentially("view", {
    delay: 150,
  });
  await expect(field(page, "Search bindings")).toHaveValue("view");
  await expect(page.getByRole("heading", { name: "Views" })).toBeInViewport();
  await field(page, "Search bindings").fill("(🛩️\\'".repeat(2000));
  await see(page, "No bindings match");
  await press(page, "Clear search");
  await expect(button(page, /^Ailerons left/)).toBeInViewport();
});

test("the browser explains that voice needs the phone app", async ({
  page,
}) => {
  await press(page, "Search by voice");
  await see(page, "Voice search needs the phone app");
  await expect(button(page, "Search by voice")).toBeDisabled();
});

test("a second tab says why it cannot open, and opens once the first is closed", async ({
  page,
  context,
}) => {
  await expect(field(page, "Search bindings")).toBeVisible();
  const second = await context.newPage();
  await second.goto("/");
  await see(second, "open in another tab");
  await page.close();
  await press(second, "Try again");
  await expect(button(second, /^Ailerons left/)).toBeVisible();
});

test("the list is usable before any airport or document code or data loads", async ({
  page,
}) => {
  await expect(button(page, /^Ailerons left/)).toBeVisible();
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  expect(
    loaded.filter((name) => /airport|Map|Document|pdf/.test(name)),
  ).toEqual([]);
});
