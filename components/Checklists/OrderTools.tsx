import type { ReactElement } from "react";
import { View } from "react-native";
import { useChecklistStyles } from "../../styles/checklists/checklistStyles";
import type { Step } from "../../utils/checklists/draft";
import IconAction from "../common/IconAction";
import type { RowEdges } from "../common/ListRow";

interface OrderToolsProps extends RowEdges {
  subject: "phase" | "item";
  onMove: (step: Step) => void;
  onRemove: () => void;
}

const OrderTools = ({
  subject,
  first,
  last,
  onMove,
  onRemove,
}: OrderToolsProps): ReactElement => {
  const styles = useChecklistStyles();
  return (
    <View style={styles.tools}>
      <IconAction
        icon="arrow-up"
        label={`Move ${subject} up`}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <IconAction
        icon="arrow-down"
        label={`Move ${subject} down`}
        disabled={last}
        onPress={() => onMove(1)}
      />
      <IconAction
        icon="trash-can-outline"
        label={`Delete ${subject}`}
        onPress={onRemove}
      />
    </View>
  );
};

export default OrderTools;
