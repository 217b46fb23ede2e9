import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import type { KeyBinding } from "../../utils/bindings/binding";
import type { Highlighter } from "../../utils/bindings/highlight";
import ListRow, { type RowEdges } from "../common/ListRow";
import Tag from "../common/Tag";
import KeyCaps from "./KeyCaps";
import MarkedText from "./MarkedText";

interface BindingRowProps extends RowEdges {
  binding: KeyBinding;
  highlighter: Highlighter;
  onOpen: (binding: KeyBinding) => void;
}

const NUM_LOCK_NOTE = "Num Lock off";

const BindingRow = ({
  binding,
  highlighter,
  onOpen,
  first,
  last,
}: BindingRowProps): ReactElement => {
  const styles = useBindingStyles();
  const { action, keys, builtIn, modified, numLockOff } = binding;
  const mark = builtIn ? modified && "Modified" : "Yours";
  const label = [`${action} — ${keys}`, numLockOff && NUM_LOCK_NOTE, mark]
    .filter(Boolean)
    .join(", ");
  return (
    <ListRow
      first={first}
      last={last}
      aria-label={label}
      onPress={() => onOpen(binding)}
    >
      <View style={styles.action}>
        <Text style={styles.actionText}>
          <MarkedText text={action} highlighter={highlighter} />
        </Text>
        {numLockOff && <Text style={styles.note}>{NUM_LOCK_NOTE}</Text>}
        {mark && <Tag>{mark}</Tag>}
      </View>
      <KeyCaps keys={keys} matched={highlighter.keysMatch(binding)} />
    </ListRow>
  );
};

export default memo(BindingRow);
