import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import Label from "./Label";

interface CardProps {
  title?: string;
  children: ReactNode;
}

const Card = ({ title, children }: CardProps): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <View style={layout.card}>
      {title !== undefined && (
        <Label role="heading" kind="heading">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
};

export default Card;
