import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Checkbox } from "react-native-paper";
import { useChecklistStyles } from "../../styles/checklists/checklistStyles";
import type { ChecklistItem } from "../../utils/checklists/checklist";
import ListRow, { type RowEdges } from "../common/ListRow";
import ItemLine, { spokenItem } from "./ItemLine";

interface TickRowProps extends RowEdges {
  item: ChecklistItem;
  checked: boolean;
  onTick: (itemId: string, checked: boolean) => void;
}

/** The whole row is the check box; Paper's only draws it. */
const TickRow = ({
  item,
  checked,
  onTick,
  first,
  last,
}: TickRowProps): ReactElement => {
  const styles = useChecklistStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      aria-label={spokenItem(item)}
      first={first}
      last={last}
      onPress={() => onTick(item.id, !checked)}
    >
      <View aria-hidden style={styles.box}>
        <Checkbox.Android
          role="presentation"
          status={checked ? "checked" : "unchecked"}
        />
      </View>
      <ItemLine item={item} done={checked} />
    </ListRow>
  );
};

export default memo(TickRow);
