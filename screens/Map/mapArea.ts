import { PANEL_WIDTH, SHEET_HANDLE_HEIGHT } from "../../styles/map/mapStyles";
import type { Size } from "../../utils/geo/viewport";

const OPEN_SHEET_SHARE = 0.55;

/** Shares the room out. The map ends where the sheet begins, so its centre and Google's logo stay in view. */
const mapAreaOf = (
  { width, height }: Size,
  wide: boolean,
  sheetOpen: boolean,
): { size: Size; sheetHeight: number } => {
  const sheetHeight = Math.round(height * OPEN_SHEET_SHARE);
  const size = wide
    ? { width: width - PANEL_WIDTH, height }
    : {
        width,
        height: height - (sheetOpen ? sheetHeight : SHEET_HANDLE_HEIGHT),
      };
  return { size, sheetHeight };
};

export { mapAreaOf };
