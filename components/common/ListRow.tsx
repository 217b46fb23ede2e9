import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import Touchable, { type TouchableProps } from "./Touchable";

/** Where a row stands in its card, which decides the rounded corners. */
interface RowEdges {
  first: boolean;
  last: boolean;
}

const useRowStyle = ({ first, last }: RowEdges): ViewProps["style"] => {
  const layout = useLayoutStyles();
  return [layout.listRow, first && layout.firstRow, last && layout.lastRow];
};

/** One tappable row of a white card. */
const ListRow = ({
  first,
  last,
  style,
  ...props
}: TouchableProps & RowEdges): ReactElement => (
  <Touchable {...props} style={[useRowStyle({ first, last }), style]} />
);

export default ListRow;
export { useRowStyle };
export type { RowEdges };
