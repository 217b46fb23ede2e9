import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from "react";
import { saveSettings } from "../../utils/device/settingsStorage";
import type { Settings } from "../../utils/settings/settings";
import { useFeedback } from "./FeedbackProvider";
import { useRequired } from "./useRequired";

type ChangeSettings = (change: Partial<Settings>) => void;

interface SettingsProviderProps {
  stored: Settings;
  children: ReactNode;
}

const SettingsContext = createContext<Settings | null>(null);
const ChangeSettingsContext = createContext<ChangeSettings | null>(null);

/** Applies each change at once and stores it in the background. */
const SettingsProvider = ({
  stored,
  children,
}: SettingsProviderProps): ReactElement => {
  const { complain } = useFeedback();
  const [settings, setSettings] = useState(stored);
  const latest = useRef(stored);

  const change = useCallback<ChangeSettings>(
    (fields) => {
      latest.current = { ...latest.current, ...fields };
      setSettings(latest.current);
      saveSettings(latest.current).catch(complain("Couldn't save the setting"));
    },
    [complain],
  );

  return (
    <ChangeSettingsContext value={change}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </ChangeSettingsContext>
  );
};

const useSettings = (): Settings => useRequired(SettingsContext);
const useChangeSettings = (): ChangeSettings =>
  useRequired(ChangeSettingsContext);

export default SettingsProvider;
export { useChangeSettings, useSettings };
