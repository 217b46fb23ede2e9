import type { ReactElement } from "react";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import Touchable, { type TouchableProps } from "./Touchable";

/** Where a row stands in its card, which decides the rounded corners. */
interface RowEdges {
  first: boolean;
  last: boolean;
}

/** One tappable row of a white card. */
const ListRow = ({
  first,
  last,
  style,
  ...props
}: TouchableProps & RowEdges): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <Touchable
      {...props}
      style={[
        layout.listRow,
        first && layout.firstRow,
        last && layout.lastRow,
        style,
      ]}
    />
  );
};

export default ListRow;
export type { RowEdges };
