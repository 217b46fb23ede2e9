import { useCallback, useState } from "react";
import {
  useChangeSettings,
  useSettings,
} from "../../components/context/SettingsProvider";
import { FIRST_SIMULATOR, type Simulator } from "../../utils/bindings/binding";

/** The simulator on screen. The first one picked becomes the default, and a new default shows at once. */
const useShownSimulator = (): [Simulator, (sim: Simulator) => void] => {
  const { defaultSim } = useSettings();
  const changeSettings = useChangeSettings();
  const [shown, setShown] = useState({ sim: defaultSim, defaultSim });
  if (shown.defaultSim !== defaultSim)
    setShown({ sim: defaultSim, defaultSim });

  const pick = useCallback(
    (sim: Simulator) => {
      if (defaultSim === null) changeSettings({ defaultSim: sim });
      else setShown({ sim, defaultSim });
    },
    [changeSettings, defaultSim],
  );

  return [shown.sim ?? FIRST_SIMULATOR, pick];
};

export { useShownSimulator };
