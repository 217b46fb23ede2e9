import { getDocumentAsync } from "expo-document-picker";
import type { IncomingFile } from "../documents/document";

/** Plans have no MIME type to filter by, and the picker's own copy would come before the size check. */
const pickFiles = async (): Promise<IncomingFile[]> =>
  (
    await getDocumentAsync({
      type: "*/*",
      multiple: true,
      copyToCacheDirectory: false,
      base64: false,
    })
  ).assets ?? [];

export { pickFiles };
