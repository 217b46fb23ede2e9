/** A rectangle by its centre, in points. */
interface Footprint {
  x: number;
  y: number;
  width: number;
  height: number;
}

const COLUMN_WIDTH = 24;

const columnsOf = ({ x, width }: Footprint): [number, number] => [
  Math.floor((x - width / 2) / COLUMN_WIDTH),
  Math.floor((x + width / 2) / COLUMN_WIDTH),
];

/** The screen space that is taken, kept in columns so that a check looks only at its neighbours. */
class Footprints {
  private readonly columns = new Map<number, Footprint[]>();

  add(footprint: Footprint): void {
    const [first, last] = columnsOf(footprint);
    for (let column = first; column <= last; column++) {
      const held = this.columns.get(column);
      if (held) held.push(footprint);
      else this.columns.set(column, [footprint]);
    }
  }

  isFree(footprint: Footprint): boolean {
    const { x, y, width, height } = footprint;
    const [first, last] = columnsOf(footprint);
    for (let column = first; column <= last; column++) {
      for (const other of this.columns.get(column) ?? []) {
        if (
          2 * Math.abs(other.y - y) < other.height + height &&
          2 * Math.abs(other.x - x) < other.width + width
        )
          return false;
      }
    }
    return true;
  }
}

export { Footprints };
export type { Footprint };
