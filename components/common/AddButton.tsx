import type { ReactElement } from "react";
import { FAB } from "react-native-paper";
import { useControlStyles } from "../../styles/common/controlStyles";

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating "+", within reach of one thumb. */
const AddButton = ({ label, onPress }: AddButtonProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.floating}
    />
  );
};

export default AddButton;
