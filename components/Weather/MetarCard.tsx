import { type ReactElement, useEffect, useState } from "react";
import { Text, View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useWeatherStyles } from "../../styles/weather/weatherStyles";
import type { MetarReport } from "../../utils/weather/metar";
import {
  CATEGORY_NAMES,
  describeAge,
  metarFacts,
} from "../../utils/weather/wording";
import Card from "../common/Card";
import Fact from "../common/Fact";
import IconAction from "../common/IconAction";
import Label from "../common/Label";
import { useSettings } from "../context/SettingsProvider";

interface MetarCardProps {
  report: MetarReport;
  refreshing: boolean;
  onRefresh: () => void;
}

const AGE_TICK_MS = 20000;

const MetarCard = ({
  report,
  refreshing,
  onRefresh,
}: MetarCardProps): ReactElement => {
  const layout = useLayoutStyles();
  const styles = useWeatherStyles();
  const { pressureUnit } = useSettings();
  const [now, setNow] = useState(Date.now);
  const category = report.flightCategory;

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card>
      <View style={layout.wrap}>
        <Label role="heading" kind="display">
          {report.icao}
        </Label>
        <Label kind="caption" style={layout.grow}>
          {describeAge(report, now)}
        </Label>
        <IconAction
          icon="refresh"
          label="Refresh"
          disabled={refreshing}
          onPress={onRefresh}
        />
      </View>
      <View style={layout.row}>
        <Text style={[styles.category, styles[category ?? "unknown"]]}>
          {category
            ? `${category} · ${CATEGORY_NAMES[category]}`
            : "Flight category unknown"}
        </Text>
      </View>
      <Text selectable style={styles.raw}>
        {report.raw}
      </Text>
      {metarFacts(report, pressureUnit).map(([name, value]) => (
        <Fact key={name} name={name} value={value} />
      ))}
    </Card>
  );
};

export default MetarCard;
