/** A square PNG to draw. */
interface Picture {
  file: string;
  pixels: number;
  svg: string;
}

export type { Picture };
