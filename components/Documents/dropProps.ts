import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import type { IncomingFile } from "../../utils/documents/document";

interface DropTargetProps extends Pick<ViewProps, "style"> {
  onFiles: (files: IncomingFile[]) => void;
  /** Whether files are being dragged over it. */
  onHover: (hovering: boolean) => void;
  children: ReactNode;
}

export type { DropTargetProps };
