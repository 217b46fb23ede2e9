import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { Airport } from "../../utils/airports/airport";
import Label from "../common/Label";
import ListRow, { type RowEdges } from "../common/ListRow";

interface AirportRowProps extends Partial<RowEdges> {
  airport: Airport;
  detail: string;
  /** What a screen reader says for the children. */
  spoken?: string;
  onOpen: (icao: string) => void;
  children?: ReactNode;
}

const AirportRow = ({
  airport: { icao, name },
  detail,
  spoken,
  onOpen,
  first = false,
  last = false,
  children,
}: AirportRowProps): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <ListRow
      first={first}
      last={last}
      aria-label={[`${icao}, ${name}`, spoken, detail]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onOpen(icao)}
    >
      <View style={layout.fill}>
        <Label>
          <Label kind="strong">{icao}</Label> {name}
        </Label>
        <Label kind="caption">{detail}</Label>
      </View>
      {children}
    </ListRow>
  );
};

export default AirportRow;
