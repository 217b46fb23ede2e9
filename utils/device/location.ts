import * as Location from "expo-location";
import type { LatLon } from "../geo/sphere";

/** "denied" may be asked again; "blocked" can only be changed in the system's settings. */
type LocationProblem = "denied" | "blocked" | "off" | "noFix";

interface LocationWatch {
  /** Shows the system's prompt again, even after an earlier refusal. */
  askAgain: boolean;
  onPosition: (position: LatLon) => void;
  onProblem: (problem: LocationProblem) => void;
}

const FIX_PATIENCE_MS = 15000;
const RECENT_MS = 5 * 60 * 1000;
// The last option keeps Android from offering Google's network location service.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 50,
  timeInterval: 3000,
  mayShowUserSettingsDialog: false,
};

const findProblem = async (
  askAgain: boolean,
): Promise<LocationProblem | null> => {
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  let permission = await Location.getForegroundPermissionsAsync();
  if (
    permission.status === "undetermined" ||
    (askAgain && permission.status === "denied")
  ) {
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (permission.status === "granted") return null;
  return permission.canAskAgain ? "denied" : "blocked";
};

/** Reports the device's position until the returned function is called. */
const watchLocation = ({
  askAgain,
  onPosition,
  onProblem,
}: LocationWatch): (() => void) => {
  let stopped = false;
  let hasFix = false;
  let subscription: Location.LocationSubscription | undefined;
  let patience: ReturnType<typeof setTimeout> | undefined;

  const fail = (problem: LocationProblem): void => {
    if (!stopped) onProblem(problem);
  };
  const report = ({ coords }: Location.LocationObject): void => {
    hasFix = true;
    clearTimeout(patience);
    if (!stopped) onPosition({ lat: coords.latitude, lon: coords.longitude });
  };

  const start = async (): Promise<void> => {
    const problem = await findProblem(askAgain);
    if (problem) return fail(problem);
    if (stopped) return;
    patience = setTimeout(() => fail("noFix"), FIX_PATIENCE_MS);
    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, report);
    if (stopped) return subscription.remove();
    const recent = await Location.getLastKnownPositionAsync({
      maxAge: RECENT_MS,
    });
    if (recent && !hasFix) report(recent);
  };
  start().catch(() => hasFix || fail("noFix"));

  return () => {
    stopped = true;
    clearTimeout(patience);
    subscription?.remove();
  };
};

export { watchLocation };
export type { LocationProblem };
