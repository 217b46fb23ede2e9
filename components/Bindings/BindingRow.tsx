import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import type { KeyBinding } from "../../utils/bindings/binding";
import type { Highlighter } from "../../utils/bindings/highlight";
import { signName } from "../../utils/bindings/keyNames";
import { keyCaps } from "../../utils/bindings/keys";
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
  const label = [
    [action, "—", keys, signName(keyCaps(keys).at(-1) ?? "")]
      .filter(Boolean)
      .join(" "),
    numLockOff && NUM_LOCK_NOTE,
    mark,
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <ListRow
      first={first}
      last={last}
      aria-label={label}
      style={styles.row}
      onPress={() => onOpen(binding)}
    >
      <View style={styles.line}>
        <Text style={styles.action}>
          <MarkedText text={action} highlighter={highlighter} />
        </Text>
        <KeyCaps keys={keys} matched={highlighter.keysMatch(binding)} />
      </View>
      {(numLockOff || mark) && (
        <View style={styles.notes}>
          {numLockOff && <Text style={styles.note}>{NUM_LOCK_NOTE}</Text>}
          {mark && <Tag>{mark}</Tag>}
        </View>
      )}
    </ListRow>
  );
};

export default memo(BindingRow);
