import { expect, field, openTab, press, see, test } from "./app";

test("check 5: an edit of a built-in becomes a copy, and the original and its ticks survive a reload", async ({
  page,
}) => {
  const oil = page.getByRole("checkbox", { name: "Oil level … Checked" });
  await openTab(page, "Checklists");
  await press(page, "Piper J-3 Cub, Built-in");
  await oil.click();
  await press(page, "Edit");
  await press(page, "Add item");
  await field(page, "Challenge").fill("Coffee");
  await field(page, "Response").fill("Stowed");
  await press(page, "Save");
  await expect(
    page.getByRole("checkbox", { name: "Coffee … Stowed" }),
  ).toBeVisible();

  await page.reload();
  await openTab(page, "Checklists");
  await press(page, "Piper J-3 Cub, Yours");
  await see(page, "Coffee");
  await press(page, "Back");
  await press(page, "Piper J-3 Cub, Built-in");
  await expect(oil).toBeChecked();
  await expect(page.getByText("Coffee")).toHaveCount(0);
});
