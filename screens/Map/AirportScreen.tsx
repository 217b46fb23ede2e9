import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import Fact from "../../components/common/Fact";
import Label from "../../components/common/Label";
import Loaded from "../../components/common/Loaded";
import Page from "../../components/common/Page";
import StatusView from "../../components/common/StatusView";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useAirportQuery } from "../../components/hooks/useAirports";
import RunwayCard from "../../components/Map/RunwayCard";
import RunwayDiagram from "../../components/Map/RunwayDiagram";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import {
  type Airport,
  placeOf,
  TYPE_NAMES,
} from "../../utils/airports/airport";
import { readAirport } from "../../utils/database/airportQueries";
import { formatFeet, formatPosition } from "../../utils/geo/format";
import { isIcao } from "../../utils/weather/station";
import { links, useFollow } from "../links";

const AirportScreen = ({
  route: {
    params: { icao },
  },
}: StaticScreenProps<{ icao: string }>): ReactElement => {
  const layout = useLayoutStyles();
  const follow = useFollow();
  const { tell } = useFeedback();
  const found = useAirportQuery(["detail", icao], (sql) =>
    readAirport(sql, icao),
  );

  const getMetar = (): void => {
    if (!isIcao(icao))
      return tell(
        `${icao} isn't a four-character ICAO code, so it can't have a METAR.`,
      );
    follow(links.weather(icao));
  };

  const showOnMap = ({ lat, lon }: Airport): void =>
    follow(links.map({ airport: { icao, lat, lon } }));

  return (
    <Loaded query={found} subject="the airport">
      {(airport) =>
        airport ? (
          <Page>
            <Card title={airport.name}>
              <Fact
                name="Code"
                value={
                  airport.iata
                    ? `${airport.icao} (IATA ${airport.iata})`
                    : airport.icao
                }
              />
              <Fact name="Location" value={placeOf(airport)} />
              <Fact name="Position" value={formatPosition(airport)} />
              <Fact name="Elevation" value={formatFeet(airport.elevationFt)} />
              <Fact name="Type" value={TYPE_NAMES[airport.type]} />
              <View style={layout.wrap}>
                <ActionButton
                  label="Get METAR"
                  style={layout.grow}
                  onPress={getMetar}
                />
                <ActionButton
                  label="Show on map"
                  style={layout.grow}
                  onPress={() => showOnMap(airport)}
                />
              </View>
            </Card>
            <RunwayDiagram runways={airport.runways} />
            {airport.runways.map((runway) => (
              <RunwayCard key={runway.id} runway={runway} />
            ))}
            {airport.runways.length === 0 && (
              <Card title="Runways">
                <Label>None on record.</Label>
              </Card>
            )}
          </Page>
        ) : (
          <StatusView
            icon="airplane-search"
            title={`No airport has the code ${icao}`}
          />
        )
      }
    </Loaded>
  );
};

export default AirportScreen;
