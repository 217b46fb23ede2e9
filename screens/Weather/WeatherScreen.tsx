import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Keyboard, RefreshControl, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Field from "../../components/common/Field";
import Loaded from "../../components/common/Loaded";
import Page from "../../components/common/Page";
import StatusView from "../../components/common/StatusView";
import Suggestions from "../../components/common/Suggestions";
import {
  useChangeSettings,
  useSettings,
} from "../../components/context/SettingsProvider";
import WeatherResult from "../../components/Weather/WeatherResult";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useWeatherStyles } from "../../styles/weather/weatherStyles";
import { readIcao, recentCodes } from "../../utils/weather/station";
import { useWeather } from "./useWeather";

const WeatherScreen = ({
  route: { params },
}: StaticScreenProps<{ icao?: string } | undefined>): ReactElement => {
  const layout = useLayoutStyles();
  const styles = useWeatherStyles();
  const { recentIcao } = useSettings();
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState("");
  const [invalid, setInvalid] = useState(false);

  // The station on screen is the newest recent code, unless another screen has just asked for one.
  const [shown, setShown] = useState<{ params: typeof params; icao?: string }>({
    params,
    icao: params?.icao ?? recentIcao[0],
  });
  if (shown.params !== params) {
    setShown({ params, icao: params?.icao ?? shown.icao });
    setInvalid(false);
  }
  const { icao } = shown;
  const { weather, refreshing, refresh } = useWeather(icao);

  const remember = useEffectEvent(() => {
    if (icao && icao !== recentIcao[0])
      changeSettings({ recentIcao: recentCodes([icao, ...recentIcao]) });
  });
  useEffect(() => remember(), [icao]);

  const lookUp = (text: string): void => {
    const code = readIcao(text);
    setInvalid(code === null);
    if (code === null) return;
    Keyboard.dismiss();
    setTyped("");
    if (code === icao) void weather.refetch();
    setShown({ params, icao: code });
  };

  return (
    <Page
      testID="weather"
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} />
      }
    >
      <View style={styles.entry}>
        <View style={layout.fill}>
          <Field
            label="ICAO code"
            value={typed}
            error={
              invalid
                ? "An ICAO code has four letters or digits, like KSFO"
                : undefined
            }
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            onChangeText={(text) => {
              setTyped(text);
              setInvalid(false);
            }}
            onSubmitEditing={() => lookUp(typed)}
          />
        </View>
        <ActionButton
          label="Get METAR"
          style={styles.submit}
          onPress={() => lookUp(typed)}
        />
      </View>
      {recentIcao.length > 0 && (
        <Suggestions options={recentIcao} value={icao ?? ""} onPick={lookUp} />
      )}
      {icao ? (
        <Loaded query={weather} subject="the weather">
          {(found) => (
            <WeatherResult
              icao={icao}
              weather={found}
              refreshing={refreshing}
              onRefresh={refresh}
            />
          )}
        </Loaded>
      ) : (
        <StatusView
          icon="weather-partly-cloudy"
          title="Real-world weather"
          detail="Enter an airport's ICAO code, such as KSFO or EGLL."
        />
      )}
    </Page>
  );
};

export default WeatherScreen;
