import type { Page } from "@playwright/test";
import { PDFDocument, rgb } from "pdf-lib";

/** A real PDF whose pages each have their own shade of red: page n is n × 40. */
const chartPdf = async (pages: number): Promise<Buffer> => {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage([420, 595]);
    page.drawRectangle({
      x: 0,
      y: 555,
      width: 420,
      height: 40,
      color: rgb(((number * 40) % 256) / 255, 0, 0),
    });
    page.drawText(`Approach chart ${number}`, { x: 30, y: 500, size: 24 });
  }
  return Buffer.from(await pdf.save());
};

const pickFile = async (
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> => {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import files" }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
};

const dropFile = async (
  page: Page,
  name: string,
  content: Buffer,
): Promise<void> => {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    [name, [...content]] as const,
  );
  await page
    .getByRole("button", { name: "Import files" })
    .dispatchEvent("drop", { dataTransfer });
};

export { chartPdf, dropFile, pickFile };
