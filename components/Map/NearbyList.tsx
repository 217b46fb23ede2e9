import { memo, type ReactElement } from "react";
import { ScrollView, Text, View } from "react-native";
import { useMapStyles } from "../../styles/map/mapStyles";
import type { NearbyAirport } from "../../utils/airports/nearby";
import { formatFeet } from "../../utils/geo/format";
import { NEARBY_ORIGINS } from "../../utils/settings/settings";
import Segments from "../common/Segments";
import { useChangeSettings, useSettings } from "../context/SettingsProvider";
import AirportRow from "./AirportRow";

interface NearbyListProps {
  airports: readonly NearbyAirport[] | undefined;
  /** Shown while there are no airports to list. */
  message: string;
  onOpen: (icao: string) => void;
}

const NearbyList = ({
  airports,
  message,
  onOpen,
}: NearbyListProps): ReactElement => {
  const styles = useMapStyles();
  const { nearbyOrigin } = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <ScrollView>
      <View style={styles.origins}>
        <Segments
          label="Measure from"
          options={NEARBY_ORIGINS}
          value={nearbyOrigin}
          onChange={(origin) => changeSettings({ nearbyOrigin: origin })}
        />
      </View>
      {!airports && <Text style={styles.listMessage}>{message}</Text>}
      {airports?.map((airport) => (
        <AirportRow
          key={airport.icao}
          airport={airport}
          detail={
            airport.longestRunwayFt === null
              ? "Runway length unknown"
              : `Longest runway ${formatFeet(airport.longestRunwayFt)}`
          }
          onOpen={onOpen}
        />
      ))}
    </ScrollView>
  );
};

export default memo(NearbyList);
