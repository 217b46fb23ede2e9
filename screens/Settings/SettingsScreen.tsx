import type { ReactElement } from "react";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import Label from "../../components/common/Label";
import Page from "../../components/common/Page";
import Segments from "../../components/common/Segments";
import { useFeedback } from "../../components/context/FeedbackProvider";
import {
  useChangeSettings,
  useSettings,
} from "../../components/context/SettingsProvider";
import {
  useBindings,
  useBindingWrites,
} from "../../components/hooks/useBindings";
import { FIRST_SIMULATOR, SIMULATORS } from "../../utils/bindings/binding";
import { hasGoogleMap } from "../../utils/device/mapKey";
import { MAP_TYPES, PRESSURE_UNITS } from "../../utils/settings/settings";
import { countOf } from "../../utils/text/quantity";

const SettingsScreen = (): ReactElement => {
  const settings = useSettings();
  const change = useChangeSettings();
  const { ask, tell, complain } = useFeedback();
  const changes = useBindings().data?.builtInChanges ?? 0;
  const { restoreAll } = useBindingWrites();

  const askToRestore = (): void => {
    if (changes === 0)
      return tell("The built-in bindings are already at their defaults.");
    ask({
      title: "Restore all built-in bindings?",
      detail: `This discards ${countOf(changes, "change")} to built-in bindings. Bindings that you added stay.`,
      confirmLabel: "Restore",
      onConfirm: () =>
        restoreAll().then(
          () => tell("Built-in bindings restored"),
          complain("Couldn't restore the bindings"),
        ),
    });
  };

  return (
    <Page>
      <Card title="Default simulator">
        <Segments
          label="Default simulator"
          options={SIMULATORS}
          value={settings.defaultSim ?? FIRST_SIMULATOR}
          onChange={(defaultSim) => change({ defaultSim })}
        />
        <ActionButton
          tone="danger"
          label="Restore all built-in bindings"
          onPress={askToRestore}
        />
      </Card>
      <Card title="Pressure unit">
        <Segments
          label="Pressure unit"
          options={PRESSURE_UNITS}
          value={settings.pressureUnit}
          onChange={(pressureUnit) => change({ pressureUnit })}
        />
      </Card>
      <Card title="Map type">
        <Segments
          label="Map type"
          options={MAP_TYPES}
          value={settings.mapType}
          onChange={(mapType) => change({ mapType })}
        />
        {!hasGoogleMap() && (
          <Label kind="caption">
            This copy has no Google Maps key, so every type shows the offline
            outline map.
          </Label>
        )}
      </Card>
      <Card title="About">
        <Label>
          For simulator use only, never for real flight. Everything that you add
          stays on this device.
        </Label>
        <Label kind="caption">
          Airports: OurAirports. Outlines: Natural Earth. Weather: the NOAA
          Aviation Weather Center.
        </Label>
      </Card>
    </Page>
  );
};

export default SettingsScreen;
