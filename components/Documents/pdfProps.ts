interface PdfPagesProps {
  uri: string;
  /** Read once, when the view opens. Pages start at 1. */
  openAt: number;
  onPage: (page: number) => void;
  onFailure: (reason: "password" | "damaged") => void;
}

export type { PdfPagesProps };
