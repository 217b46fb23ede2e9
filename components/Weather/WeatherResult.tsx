import type { ReactElement } from "react";
import type { WeatherProblem } from "../../utils/weather/fetchMetar";
import type { Weather } from "../../utils/weather/lookUp";
import Notice from "../common/Notice";
import StatusView from "../common/StatusView";
import MetarCard from "./MetarCard";

interface WeatherResultProps {
  icao: string;
  weather: Weather;
  refreshing: boolean;
  onRefresh: () => void;
}

const PROBLEMS: Record<
  WeatherProblem,
  { title: string; detail: string; withCache: string }
> = {
  offline: {
    title: "Weather unavailable offline",
    detail: "Check the connection.",
    withCache: "Offline.",
  },
  service: {
    title: "Weather service unavailable",
    detail: "Give it a minute.",
    withCache: "The weather service isn't answering.",
  },
  noRelay: {
    title: "This copy of the app has no weather",
    detail: "Live weather needs the phone app or the development server.",
    withCache: "This copy of the app has no live weather.",
  },
};

const WeatherResult = ({
  icao,
  weather: { report, problem },
  refreshing,
  onRefresh,
}: WeatherResultProps): ReactElement => {
  if (!report) {
    const { title, detail } = problem
      ? PROBLEMS[problem]
      : {
          title: `No current METAR for ${icao}`,
          detail:
            "Many small fields don't report. Try a larger airport nearby.",
        };
    return (
      <StatusView
        icon="cloud-off-outline"
        title={title}
        detail={detail}
        action={{ label: "Try again", onPress: onRefresh }}
      />
    );
  }
  return (
    <>
      {problem && (
        <Notice
          text={`${PROBLEMS[problem].withCache} This is the last report received.`}
        />
      )}
      <MetarCard
        report={report}
        refreshing={refreshing}
        onRefresh={onRefresh}
      />
    </>
  );
};

export default WeatherResult;
