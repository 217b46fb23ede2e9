import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import Touchable from "./Touchable";

interface SegmentsProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control. Paper's is under 44 pt and does not fit five segments into 320 pt. */
const Segments = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement => {
  const styles = useControlStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.filled]}
        >
          <Text
            style={[styles.choiceLabel, option === value && styles.chosenLabel]}
          >
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default Segments;
