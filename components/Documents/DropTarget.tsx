import { requireNativeView } from "expo";
import type { ReactElement } from "react";
import { type NativeSyntheticEvent, View, type ViewProps } from "react-native";
import {
  hasSystemModule,
  SYSTEM_MODULE_NAME,
} from "../../utils/device/systemModule";
import {
  DOCUMENT_BYTES_LIMIT,
  type IncomingFile,
} from "../../utils/documents/document";
import type { DropTargetProps } from "./dropProps";

interface NativeDropProps extends ViewProps {
  /** iOS must copy a file during the drop. It reports a larger one without copying it. */
  largestCopy: number;
  onFilesDropped: (
    event: NativeSyntheticEvent<{ files: IncomingFile[] }>,
  ) => void;
  onHoverChanged: (event: NativeSyntheticEvent<{ hovering: boolean }>) => void;
}

const NativeDrop = hasSystemModule
  ? requireNativeView<NativeDropProps>(SYSTEM_MODULE_NAME)
  : null;

const DropTarget = ({
  onFiles,
  onHover,
  ...props
}: DropTargetProps): ReactElement =>
  NativeDrop ? (
    <NativeDrop
      {...props}
      largestCopy={DOCUMENT_BYTES_LIMIT}
      onFilesDropped={({ nativeEvent }) => onFiles(nativeEvent.files)}
      onHoverChanged={({ nativeEvent }) => onHover(nativeEvent.hovering)}
    />
  ) : (
    <View {...props} />
  );

export default DropTarget;
