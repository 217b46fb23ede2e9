import { Platform } from "react-native";
import { disk } from "./fakes/fileSystem";
import { systemModule } from "./fakes/system";

const LIBRARY = "file:///documents/library";

/** Puts a file where this platform hands files over, and gives its URI. */
const handOver = (name, text) => {
  const uri =
    Platform.OS === "ios"
      ? `file:///documents/Inbox/${encodeURIComponent(name ?? "item")}`
      : `content://provider/${disk.files.size}`;
  disk.files.set(uri, new Uint8Array(Buffer.from(text)));
  systemModule.contentNames.set(uri, name);
  return uri;
};

export { handOver, LIBRARY };
