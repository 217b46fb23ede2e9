import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import {
  type Simulator,
  SIMULATORS,
  XPLANE_VERSIONS,
} from "../../utils/bindings/binding";
import Segments from "../common/Segments";
import { useChangeSettings, useSettings } from "../context/SettingsProvider";

interface SimulatorPickerProps {
  sim: Simulator;
  onPick: (sim: Simulator) => void;
}

/** The three simulators and, for X-Plane, its remembered version. */
const SimulatorPicker = ({
  sim,
  onPick,
}: SimulatorPickerProps): ReactElement => {
  const styles = useBindingStyles();
  const { xplaneVersion } = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <View style={styles.selectors}>
      <View style={styles.simulators}>
        <Segments
          label="Simulator"
          options={SIMULATORS}
          value={sim}
          onChange={onPick}
        />
      </View>
      {sim === "xplane" && (
        <Segments
          label="X-Plane version"
          options={XPLANE_VERSIONS}
          value={xplaneVersion}
          onChange={(version) => changeSettings({ xplaneVersion: version })}
        />
      )}
    </View>
  );
};

export default memo(SimulatorPicker);
