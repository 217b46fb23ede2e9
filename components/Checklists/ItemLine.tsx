import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useChecklistStyles } from "../../styles/checklists/checklistStyles";
import type { ChecklistItem } from "../../utils/checklists/checklist";

interface ItemLineProps {
  item: ChecklistItem;
  done?: boolean;
}

const spokenItem = ({ challenge, response }: ChecklistItem): string =>
  response ? `${challenge} … ${response}` : challenge;

/** "Challenge … response", with a dotted leader between them. */
const ItemLine = ({
  item: { challenge, response },
  done,
}: ItemLineProps): ReactElement => {
  const styles = useChecklistStyles();
  return (
    <View style={styles.line}>
      <Text style={[styles.challenge, done && styles.done]}>{challenge}</Text>
      <View style={styles.leader} />
      <Text style={[styles.response, done && styles.done]}>{response}</Text>
    </View>
  );
};

export default ItemLine;
export { spokenItem };
