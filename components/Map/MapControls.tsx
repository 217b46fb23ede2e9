import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useMapStyles } from "../../styles/map/mapStyles";
import { useAppTheme } from "../../styles/theme";
import ActionButton from "../common/ActionButton";
import Glyph from "../common/Glyph";
import IconAction from "../common/IconAction";

interface MapControlsProps {
  showCentre: boolean;
  onFind: () => void;
  /** Set while a route is on the map. */
  onClearPlan?: () => void;
  onZoom: (levels: number) => void;
  onLocate: () => void;
  /** A message under the top buttons. */
  children: ReactNode;
}

/** What floats over the map. The zoom buttons spare the pilot a two-finger pinch. */
const MapControls = ({
  showCentre,
  onFind,
  onClearPlan,
  onZoom,
  onLocate,
  children,
}: MapControlsProps): ReactElement => {
  const styles = useMapStyles();
  const { palette } = useAppTheme();
  return (
    <View style={styles.overlay}>
      {showCentre && (
        <View style={styles.crosshair}>
          <Glyph name="plus" color={palette.text} />
        </View>
      )}
      <View style={styles.topBar}>
        <ActionButton
          tone="secondary"
          icon="magnify"
          label="Find airport"
          style={styles.floating}
          onPress={onFind}
        />
        {onClearPlan && (
          <ActionButton
            tone="secondary"
            icon="close"
            label="Clear plan"
            style={styles.floating}
            onPress={onClearPlan}
          />
        )}
      </View>
      <View style={styles.banner}>{children}</View>
      <View style={styles.buttons}>
        <IconAction
          icon="plus"
          label="Zoom in"
          style={styles.floating}
          onPress={() => onZoom(1)}
        />
        <IconAction
          icon="minus"
          label="Zoom out"
          style={styles.floating}
          onPress={() => onZoom(-1)}
        />
        <IconAction
          icon="crosshairs-gps"
          label="Go to my position"
          style={styles.floating}
          onPress={onLocate}
        />
      </View>
    </View>
  );
};

export default MapControls;
