import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import {
  formatSize,
  type StoredDocument,
} from "../../utils/documents/document";
import ActionButton from "../common/ActionButton";
import Glyph from "../common/Glyph";
import IconAction from "../common/IconAction";
import Label from "../common/Label";
import type { RowEdges } from "../common/ListRow";
import StaticRow from "../common/StaticRow";
import Touchable from "../common/Touchable";

interface DocumentRowProps extends RowEdges {
  document: StoredDocument;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

/** A swipe offers Rename and Delete. The button at the end does the same for a mouse or a screen reader. */
const DocumentRow = ({
  document: { title, kind, sizeBytes },
  onOpen,
  onRename,
  onDelete,
  first,
  last,
}: DocumentRowProps): ReactElement => {
  const layout = useLayoutStyles();
  const styles = useDocumentStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);

  const choose = (action: () => void): void => {
    swipeable.current?.close();
    action();
  };

  // Closed, the buttons are out of sight, and must be out of the keyboard's and a screen reader's way too.
  const actions = (): ReactElement => (
    <View aria-hidden={!swiped} style={styles.swipeActions}>
      <ActionButton
        label="Rename"
        tabIndex={-1}
        onPress={() => choose(onRename)}
      />
      <ActionButton
        tone="danger"
        label="Delete"
        tabIndex={-1}
        onPress={() => choose(onDelete)}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={actions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <StaticRow first={first} last={last} style={styles.row}>
        <Touchable
          aria-label={`${title}, ${formatSize(sizeBytes)}`}
          style={styles.opener}
          onPress={() => swiped || onOpen()}
        >
          <Glyph
            name={kind === "pdf" ? "file-document-outline" : "map-marker-path"}
          />
          <View style={layout.fill}>
            <Label>{title}</Label>
            <Label kind="caption">{formatSize(sizeBytes)}</Label>
          </View>
        </Touchable>
        <IconAction
          icon="dots-vertical"
          label={`Rename or delete ${title}`}
          onPress={onRename}
        />
      </StaticRow>
    </Swipeable>
  );
};

export default DocumentRow;
