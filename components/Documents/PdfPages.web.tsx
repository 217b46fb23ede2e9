import {
  getDocument,
  type PDFDocumentProxy,
  PDFWorker,
  type RenderTask,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import BusyView from "../common/BusyView";
import IconAction from "../common/IconAction";
import Label from "../common/Label";
import type { PdfPagesProps } from "./pdfProps";

const ZOOM_STEP = 1.5;
const MOST_ZOOM_STEPS = 4;
const LONGEST_CANVAS = 8192;

/** One page at a time, through pdf.js. */
const PdfPages = ({
  uri,
  openAt,
  onPage,
  onFailure,
}: PdfPagesProps): ReactElement => {
  const styles = useDocumentStyles();
  const canvas = useRef<HTMLCanvasElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [page, setPage] = useState(openAt);
  const [zoom, setZoom] = useState(0);

  const fail = useEffectEvent((error: Error) => {
    if (error.name !== "RenderingCancelledException")
      onFailure(error.name === "PasswordException" ? "password" : "damaged");
  });

  useEffect(() => {
    const port = new Worker(new URL("./pdfWorker", window.location.href));
    const loading = getDocument({
      url: uri,
      worker: PDFWorker.create({ port }),
      isEvalSupported: false,
    });
    let open = true;
    loading.promise.then(setPdf, (error) => open && fail(error));
    return () => {
      open = false;
      void loading.destroy().finally(() => port.terminate());
      URL.revokeObjectURL(uri);
    };
  }, [uri]);

  useEffect(() => {
    const target = canvas.current;
    if (!pdf || !target) return undefined;
    let current = true;
    let drawing: RenderTask | undefined;
    pdf
      .getPage(page)
      .then((sheet) => {
        if (!current) return undefined;
        const { width, height } = sheet.getViewport({ scale: 1 });
        const viewport = sheet.getViewport({
          scale: Math.min(
            (target.clientWidth * window.devicePixelRatio) / width,
            LONGEST_CANVAS / Math.max(width, height),
          ),
        });
        target.width = viewport.width;
        target.height = viewport.height;
        drawing = sheet.render({ canvas: target, viewport });
        return drawing.promise;
      })
      .catch((error) => current && fail(error));
    return () => {
      current = false;
      drawing?.cancel();
    };
  }, [pdf, page, zoom]);

  if (!pdf) return <BusyView />;

  const turnTo = (next: number): void => {
    setPage(next);
    onPage(next);
  };

  return (
    <View style={styles.pages}>
      <div tabIndex={0} style={{ flex: "1 1 0", overflow: "auto" }}>
        <canvas
          ref={canvas}
          role="img"
          aria-label={`Page ${page}`}
          style={{ display: "block", width: `${100 * ZOOM_STEP ** zoom}%` }}
        />
      </div>
      <View style={styles.pager}>
        <IconAction
          icon="magnify-minus-outline"
          label="Zoom out"
          disabled={zoom === 0}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconAction
          icon="chevron-left"
          label="Previous page"
          disabled={page <= 1}
          onPress={() => turnTo(page - 1)}
        />
        <Label style={styles.place}>{`Page ${page} of ${pdf.numPages}`}</Label>
        <IconAction
          icon="chevron-right"
          label="Next page"
          disabled={page >= pdf.numPages}
          onPress={() => turnTo(page + 1)}
        />
        <IconAction
          icon="magnify-plus-outline"
          label="Zoom in"
          disabled={zoom === MOST_ZOOM_STEPS}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
};

export default PdfPages;
