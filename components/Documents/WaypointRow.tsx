import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import { formatPosition } from "../../utils/geo/format";
import type { Waypoint } from "../../utils/plans/plan";
import { altitudeText, typeName } from "../../utils/plans/wording";
import Label from "../common/Label";
import type { RowEdges } from "../common/ListRow";
import StaticRow from "../common/StaticRow";

interface WaypointRowProps extends RowEdges {
  waypoint: Waypoint;
  number: number;
}

const WaypointRow = ({
  waypoint,
  number,
  first,
  last,
}: WaypointRowProps): ReactElement => {
  const layout = useLayoutStyles();
  const styles = useDocumentStyles();
  return (
    <StaticRow accessible first={first} last={last}>
      <Text style={styles.order}>{number}</Text>
      <View style={layout.fill}>
        <View style={styles.waypoint}>
          <Label kind="strong">{waypoint.ident ?? "Unnamed"}</Label>
          <Label>{altitudeText(waypoint)}</Label>
        </View>
        <View style={styles.waypoint}>
          <Label kind="caption">{typeName(waypoint)}</Label>
          <Label kind="caption">{formatPosition(waypoint)}</Label>
        </View>
      </View>
    </StaticRow>
  );
};

export default WaypointRow;
