import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useAppActive } from "../../components/hooks/useAppActive";
import {
  type LocationProblem,
  watchLocation,
} from "../../utils/device/location";
import type { LatLon } from "../../utils/geo/sphere";

interface Position {
  position: LatLon | null;
  problem: LocationProblem | null;
  /** Starts over, asking for permission again if need be. */
  retry: () => void;
  retried: boolean;
}

/** The device's position, watched only while the map is in front. */
const usePosition = (): Position => {
  const focused = useIsFocused();
  const active = useAppActive();
  const [state, setState] = useState<Pick<Position, "position" | "problem">>({
    position: null,
    problem: null,
  });
  const [attempt, setAttempt] = useState(0);
  const askedAt = useRef(0);

  useEffect(() => {
    if (!focused || !active) return undefined;
    // Android's prompt sends the app to the background, so only a tap may bring it up again.
    const askAgain = askedAt.current !== attempt;
    askedAt.current = attempt;
    return watchLocation({
      askAgain,
      onPosition: (position) => setState({ position, problem: null }),
      // Indoors, a known position is still the best one while no new fix comes.
      onProblem: (problem) =>
        setState((last) =>
          problem === "noFix" && last.position
            ? last
            : { position: null, problem },
        ),
    });
  }, [focused, active, attempt]);

  return {
    ...state,
    retry: () => setAttempt(attempt + 1),
    retried: attempt > 0,
  };
};

export { usePosition };
export type { Position };
