import { keepPreviousData } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";
import GroupedList from "../../components/common/GroupedList";
import Loaded from "../../components/common/Loaded";
import SearchField from "../../components/common/SearchField";
import StatusView from "../../components/common/StatusView";
import { useAirportQuery } from "../../components/hooks/useAirports";
import AirportRow from "../../components/Map/AirportRow";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { placeOf, TYPE_NAMES } from "../../utils/airports/airport";
import { FIND_LIMIT, findAirports } from "../../utils/airports/find";
import { countOf } from "../../utils/text/quantity";
import { links, useFollow } from "../links";

const FindAirportScreen = (): ReactElement => {
  const layout = useLayoutStyles();
  const follow = useFollow();
  const [text, setText] = useState("");
  const results = useAirportQuery(
    ["find", text],
    async (sql) => ({
      searched: text.trim(),
      airports: await findAirports(sql, text),
    }),
    {
      placeholderData: keepPreviousData,
    },
  );

  const open = (icao: string): void => {
    Keyboard.dismiss();
    follow(links.airport(icao));
  };

  return (
    <View style={layout.page}>
      <View style={layout.toolbar}>
        <SearchField
          label="Code, name or city"
          value={text}
          onChange={setText}
          autoFocus
        />
      </View>

      <Loaded query={results} subject="the airports">
        {({ searched, airports }) => (
          <GroupedList
            groups={
              airports.length > 0
                ? [
                    {
                      title:
                        airports.length < FIND_LIMIT
                          ? countOf(airports.length, "airport")
                          : "Best matches",
                      rows: airports,
                    },
                  ]
                : []
            }
            resetOn={searched}
            renderRow={(airport, edges) => (
              <AirportRow
                airport={airport}
                detail={[
                  airport.iata,
                  TYPE_NAMES[airport.type],
                  placeOf(airport),
                ]
                  .filter(Boolean)
                  .join(" · ")}
                onOpen={open}
                {...edges}
              />
            )}
            ListEmptyComponent={
              searched === "" ? (
                <StatusView
                  icon="airport"
                  title="Which airport?"
                  detail="Type an ICAO, IATA, local or former code, a name or a city."
                />
              ) : (
                <StatusView
                  icon="airplane-search"
                  title="No airports match"
                  detail="Closed airports and the smallest strips are left out."
                />
              )
            }
          />
        )}
      </Loaded>
    </View>
  );
};

export default FindAirportScreen;
