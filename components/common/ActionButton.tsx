import type { ReactElement } from "react";
import { Text } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import { useAppTheme } from "../../styles/theme";
import Glyph, { type GlyphName } from "./Glyph";
import Touchable, { type TouchableProps } from "./Touchable";

interface ActionButtonProps extends TouchableProps {
  label: string;
  icon?: GlyphName;
  tone?: "primary" | "secondary" | "danger";
}

/** The blue button. Unlike Paper's, its label wraps under large text. */
const ActionButton = ({
  label,
  icon,
  tone = "primary",
  style,
  ...props
}: ActionButtonProps): ReactElement => {
  const styles = useControlStyles();
  const { palette } = useAppTheme();
  const color = {
    primary: palette.onBlue,
    secondary: palette.blue,
    danger: palette.danger,
  }[tone];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        tone === "primary" ? styles.filled : styles.outlined,
        style,
      ]}
    >
      {icon && <Glyph name={icon} color={color} size="small" />}
      <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
    </Touchable>
  );
};

export default ActionButton;
