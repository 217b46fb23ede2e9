import { Fragment, type ReactElement } from "react";
import { Text, View } from "react-native";
import { useMapStyles } from "../../styles/map/mapStyles";
import type { Runway } from "../../utils/airports/airport";
import { drawRunways } from "../../utils/airports/diagram";
import Card from "../common/Card";
import Glyph from "../common/Glyph";
import Label from "../common/Label";

interface RunwayDiagramProps {
  runways: readonly Runway[];
}

const SIDE = 240;

const RunwayDiagram = ({
  runways,
}: RunwayDiagramProps): ReactElement | null => {
  const styles = useMapStyles();
  const drawn = drawRunways(runways, SIDE);
  if (drawn.length === 0) return null;
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="Runway diagram, north up"
        style={[styles.diagram, { width: SIDE, height: SIDE }]}
      >
        {drawn.map(({ id, x, y, length, angle, labels }) => (
          <Fragment key={id}>
            <View
              style={[
                styles.runway,
                {
                  left: x,
                  top: y - length / 2,
                  height: length,
                  transform: [{ rotate: `${angle}deg` }],
                },
              ]}
            />
            {labels.map((label, end) => (
              <Text
                key={end}
                allowFontScaling={false}
                style={[styles.runwayLabel, { left: label.x, top: label.y }]}
              >
                {label.text}
              </Text>
            ))}
          </Fragment>
        ))}
      </View>
      <View aria-hidden style={styles.north}>
        <Glyph name="navigation" size="small" />
        <Label kind="caption">N</Label>
      </View>
      {drawn.length < runways.length && (
        <Label kind="caption">
          Shows {drawn.length} of {runways.length}. The others have no position
          on record.
        </Label>
      )}
    </Card>
  );
};

export default RunwayDiagram;
