import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";

interface FactProps {
  name: string;
  value: string;
}

/** A name and its value on one line, or on two when they do not fit. */
const Fact = ({ name, value }: FactProps): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <View accessible style={layout.fact}>
      <Text style={layout.factName}>{name}</Text>
      <Text style={layout.factValue}>{value}</Text>
    </View>
  );
};

export default Fact;
