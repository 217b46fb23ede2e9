// The entry of the browser's PDF worker.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
