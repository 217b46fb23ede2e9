import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { type RowEdges, useRowStyle } from "./ListRow";

/** A row of a white card that is not itself a button. */
const StaticRow = ({
  first,
  last,
  style,
  ...props
}: ViewProps & RowEdges): ReactElement => (
  <View {...props} style={[useRowStyle({ first, last }), style]} />
);

export default StaticRow;
