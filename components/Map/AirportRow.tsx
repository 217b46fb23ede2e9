import type { ReactElement } from "react";
import { View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { Airport } from "../../utils/airports/airport";
import type { NearbyAirport } from "../../utils/airports/nearby";
import { formatDegrees, formatNm } from "../../utils/geo/format";
import Glyph from "../common/Glyph";
import Label from "../common/Label";
import ListRow, { type RowEdges } from "../common/ListRow";

interface AirportRowProps extends Partial<RowEdges> {
  /** A nearby one also shows its distance and bearing. */
  airport: Airport | NearbyAirport;
  detail: string;
  onOpen: (icao: string) => void;
}

const AirportRow = ({
  airport,
  detail,
  onOpen,
  first = false,
  last = false,
}: AirportRowProps): ReactElement => {
  const layout = useLayoutStyles();
  const { icao, name } = airport;
  const way =
    "distanceNm" in airport
      ? {
          distance: formatNm(airport.distanceNm),
          bearing: `${formatDegrees(airport.bearingDeg)}T`,
          turn: `${airport.bearingDeg}deg`,
        }
      : null;
  return (
    <ListRow
      first={first}
      last={last}
      aria-label={[icao, name, way?.distance, detail, way?.bearing]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onOpen(icao)}
    >
      <View style={layout.fill}>
        <View style={layout.row}>
          <Label style={layout.fill}>
            <Label kind="strong">{icao}</Label> {name}
          </Label>
          {way && <Label kind="strong">{way.distance}</Label>}
        </View>
        <View style={layout.row}>
          <Label kind="caption" style={layout.fill}>
            {detail}
          </Label>
          {way && (
            <>
              <View style={{ transform: [{ rotate: way.turn }] }}>
                <Glyph name="arrow-up" size="small" />
              </View>
              <Label kind="caption">{way.bearing}</Label>
            </>
          )}
        </View>
      </View>
    </ListRow>
  );
};

export default AirportRow;
