import type { ReactElement } from "react";
import { View } from "react-native";
import { TYPE_NAMES } from "../../utils/airports/airport";
import { readAirport } from "../../utils/database/airportQueries";
import Loaded from "../common/Loaded";
import Prompt from "../common/Prompt";
import { useAirportQuery } from "../hooks/useAirports";
import AirportRow from "./AirportRow";

interface AirportChooserProps {
  codes: string[];
  onOpen: (icao: string) => void;
  onCancel: () => void;
}

/** Lists airports that no zoom can tell apart. */
const AirportChooser = ({
  codes,
  onOpen,
  onCancel,
}: AirportChooserProps): ReactElement => {
  const airports = useAirportQuery(["choice", codes], (sql) =>
    Promise.all(codes.map((code) => readAirport(sql, code))),
  );
  return (
    <Prompt title="Which airport?" onCancel={onCancel}>
      <Loaded query={airports} subject="the airports">
        {(found) => (
          <View>
            {found.map(
              (airport) =>
                airport && (
                  <AirportRow
                    key={airport.icao}
                    airport={airport}
                    detail={TYPE_NAMES[airport.type]}
                    onOpen={onOpen}
                  />
                ),
            )}
          </View>
        )}
      </Loaded>
    </Prompt>
  );
};

export default AirportChooser;
