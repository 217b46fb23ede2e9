import type { ReactElement } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: ViewProps["style"];
}

/** The base of everything tappable: it dims while pressed. */
const Touchable = ({ style, ...props }: TouchableProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        props.disabled && styles.disabled,
      ]}
    />
  );
};

export default Touchable;
export type { TouchableProps };
