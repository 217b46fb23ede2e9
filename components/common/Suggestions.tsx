import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import Chip from "./Chip";

interface SuggestionsProps {
  options: readonly string[];
  value: string;
  onPick: (option: string) => void;
}

/** A sideways row of ready answers for the field above it. */
const Suggestions = ({
  options,
  value,
  onPick,
}: SuggestionsProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chipRow}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          chosen={option === value}
          onPress={() => onPick(option)}
        />
      ))}
    </ScrollView>
  );
};

export default Suggestions;
