import { type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Pdf from "react-native-pdf";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import { explain } from "../../utils/text/explain";
import Label from "../common/Label";
import type { PdfPagesProps } from "./pdfProps";

const FILL = { flex: 1, backgroundColor: "transparent" };

/** On Android any change of a native prop reloads the document, so none of them ever changes. */
const PdfPages = ({
  uri,
  openAt,
  onPage,
  onFailure,
}: PdfPagesProps): ReactElement => {
  const styles = useDocumentStyles();
  const source = useMemo(() => ({ uri }), [uri]);
  const [firstPage] = useState(openAt);
  const [place, setPlace] = useState("");
  const loaded = useRef(false);

  return (
    <View style={styles.pages}>
      <Pdf
        source={source}
        page={firstPage}
        style={FILL}
        maxScale={8}
        onLoadComplete={(pages) => {
          loaded.current = true;
          setPlace((shown) => shown || `Page ${firstPage} of ${pages}`);
        }}
        onPageChanged={(page, pages) => {
          // While loading, the view reports page 1 on its way to the page asked for.
          if (!loaded.current) return;
          setPlace(`Page ${page} of ${pages}`);
          onPage(page);
        }}
        onError={(error) =>
          onFailure(
            explain(error).startsWith("Password required")
              ? "password"
              : "damaged",
          )
        }
      />
      <View style={styles.pager}>
        <Label>{place}</Label>
      </View>
    </View>
  );
};

export default PdfPages;
