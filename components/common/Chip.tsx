import type { ReactElement } from "react";
import { Text } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import Touchable, { type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  chosen: boolean;
}

/** A small choice that is either on or off. */
const Chip = ({ label, chosen, style, ...props }: ChipProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      {...props}
      style={[styles.chip, chosen && styles.filled, style]}
    >
      <Text style={[styles.choiceLabel, chosen && styles.chosenLabel]}>
        {label}
      </Text>
    </Touchable>
  );
};

export default Chip;
