import { Platform } from "react-native";
import type { WeatherEndpoint } from "../weather/fetchMetar";
import service from "../weather/service.json";

/** A phone calls the service itself. A browser may not, so it asks the server that served the app. */
const weatherEndpoint = (): WeatherEndpoint =>
  Platform.OS === "web"
    ? { origin: "", relayed: true }
    : { origin: service.origin, relayed: false };

export { weatherEndpoint };
