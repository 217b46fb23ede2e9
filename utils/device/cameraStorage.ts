import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import type { Camera } from "../geo/viewport";

const CAMERA_KEY = "copilot.mapCamera";

const within = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const storedCamera = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    lat: within(-90, 90),
    lon: within(-180, 180),
    zoom: within(-2, 22),
  }),
);

/** The last region viewed. Losing it costs nothing, so no failure here is reported. */
const loadCamera = async (): Promise<Camera | null> => {
  const stored = v.safeParse(
    storedCamera,
    await AsyncStorage.getItem(CAMERA_KEY).catch(() => null),
  );
  return stored.success ? stored.output : null;
};

const saveCamera = (camera: Camera): void =>
  void AsyncStorage.setItem(CAMERA_KEY, JSON.stringify(camera)).catch(
    () => undefined,
  );

export { loadCamera, saveCamera };
