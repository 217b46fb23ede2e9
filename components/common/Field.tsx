import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useControlStyles } from "../../styles/common/controlStyles";
import { useLayoutStyles } from "../../styles/common/layoutStyles";

interface FieldProps extends Omit<TextInputProps, "error" | "label"> {
  label: string;
  error?: string;
}

/** A labelled text field with its error beneath it. */
const Field = ({ label, error, ...props }: FieldProps): ReactElement => {
  const styles = useControlStyles();
  const layout = useLayoutStyles();
  return (
    <View style={layout.stack}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={error !== undefined}
        style={styles.input}
        outlineStyle={styles.inputOutline}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" style={styles.fieldError}>
          {error}
        </Text>
      )}
    </View>
  );
};

export default Field;
