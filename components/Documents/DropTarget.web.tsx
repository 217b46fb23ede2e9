import type { DragEvent, ReactElement } from "react";
import { View } from "react-native";
import type { DropTargetProps } from "./dropProps";

const DropTarget = ({
  onFiles,
  onHover,
  ...props
}: DropTargetProps): ReactElement => {
  const hover = (hovering: boolean) => (event: DragEvent) => {
    // Otherwise the browser would leave the app to show the file.
    event.preventDefault();
    onHover(hovering);
  };

  const drop = (event: DragEvent): void => {
    hover(false)(event);
    onFiles(
      [...event.dataTransfer.files].map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
      })),
    );
  };

  return (
    <div
      style={{ display: "contents" }}
      onDragOver={hover(true)}
      onDragLeave={hover(false)}
      onDrop={drop}
    >
      <View {...props} />
    </div>
  );
};

export default DropTarget;
