import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { type AppTheme, useAppTheme } from "../../styles/theme";

interface LabelProps extends TextProps {
  kind?: keyof AppTheme["text"];
}

/** Text in one of the theme's type roles. */
const Label = ({
  kind = "body",
  style,
  ...props
}: LabelProps): ReactElement => {
  const { text } = useAppTheme();
  return <Text {...props} style={[text[kind], style]} />;
};

export default Label;
