import type { ReactElement } from "react";
import { useControlStyles } from "../../styles/common/controlStyles";
import { useAppTheme } from "../../styles/theme";
import Glyph, { type GlyphName } from "./Glyph";
import Touchable, { type TouchableProps } from "./Touchable";

interface IconActionProps extends TouchableProps {
  icon: GlyphName;
  label: string;
  filled?: boolean;
}

/** A thumb-sized icon button. */
const IconAction = ({
  icon,
  label,
  filled,
  style,
  ...props
}: IconActionProps): ReactElement => {
  const styles = useControlStyles();
  const { palette } = useAppTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconButton, filled && styles.filled, style]}
    >
      <Glyph name={icon} color={filled ? palette.onBlue : palette.blue} />
    </Touchable>
  );
};

export default IconAction;
