import AsyncStorage from "@react-native-async-storage/async-storage";
import { parseSettings, type Settings } from "../settings/settings";

const SETTINGS_KEY = "copilot.settings";

const loadSettings = async (): Promise<Settings> =>
  parseSettings(await AsyncStorage.getItem(SETTINGS_KEY));

const saveSettings = (settings: Settings): Promise<void> =>
  AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));

export { loadSettings, saveSettings };
