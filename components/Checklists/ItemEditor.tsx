import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useChecklistStyles } from "../../styles/checklists/checklistStyles";
import type { ChecklistItem } from "../../utils/checklists/checklist";
import { type EditPhases, edits } from "../../utils/checklists/draft";
import Field from "../common/Field";
import Glyph from "../common/Glyph";
import type { RowEdges } from "../common/ListRow";
import Touchable from "../common/Touchable";
import ItemLine, { spokenItem } from "./ItemLine";
import OrderTools from "./OrderTools";

interface ItemEditorProps extends RowEdges {
  item: ChecklistItem;
  open: boolean;
  challengeError?: string;
  responseError?: string;
  onOpen: (id: string) => void;
  edit: EditPhases;
}

/** A light row until it is tapped, so that a long checklist is not hundreds of text fields. */
const ItemEditor = ({
  item,
  open,
  challengeError,
  responseError,
  onOpen,
  edit,
  first,
  last,
}: ItemEditorProps): ReactElement => {
  const styles = useChecklistStyles();
  if (!open && !challengeError && !responseError) {
    return (
      <Touchable
        aria-label={`Edit ${spokenItem(item) || "blank item"}`}
        style={styles.draftItem}
        onPress={() => onOpen(item.id)}
      >
        <ItemLine item={item} />
        <Glyph name="pencil-outline" size="small" />
      </Touchable>
    );
  }

  const change = (fields: Partial<ChecklistItem>): void => {
    // An item that is open only for its error must not close when typing mends it.
    onOpen(item.id);
    edit((phases) => edits.changeItem(phases, { ...item, ...fields }));
  };

  return (
    <View style={styles.openItem}>
      <Field
        label="Challenge"
        value={item.challenge}
        error={challengeError}
        autoFocus={open && item.challenge === ""}
        onChangeText={(challenge) => change({ challenge })}
      />
      <Field
        label="Response"
        value={item.response}
        error={responseError}
        onChangeText={(response) => change({ response })}
      />
      <OrderTools
        subject="item"
        first={first}
        last={last}
        onMove={(step) =>
          edit((phases) => edits.moveItem(phases, item.id, step))
        }
        onRemove={() => edit((phases) => edits.removeItem(phases, item.id))}
      />
    </View>
  );
};

export default memo(ItemEditor);
