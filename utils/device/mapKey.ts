import Constants from "expo-constants";
import { Platform } from "react-native";

/** Without a key, Google's map crashes on Android and draws nothing on iOS. */
const hasGoogleMap = (): boolean =>
  Constants.expoConfig?.extra?.googleMapKeys?.[Platform.OS] === true;

export { hasGoogleMap };
