import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { ICON, useAppTheme } from "../../styles/theme";

type GlyphName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: keyof typeof ICON;
}

/** A decorative icon. The control around it carries the label. */
const Glyph = ({ name, color, size = "normal" }: GlyphProps): ReactElement => {
  const { palette } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={color ?? palette.muted}
      size={ICON[size]}
    />
  );
};

export default Glyph;
export type { GlyphName };
