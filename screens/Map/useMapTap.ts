import { useCallback, useLayoutEffect, useRef } from "react";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useOpenAirports } from "../../components/hooks/useAirports";
import type { MapMarker } from "../../utils/airports/markers";
import { resolveTap } from "../../utils/airports/tap";
import type { LatLon } from "../../utils/geo/sphere";
import type { Size } from "../../utils/geo/viewport";
import type { MapCamera } from "./useMapCamera";

interface TapContext {
  markers: readonly MapMarker[];
  camera: MapCamera;
  size: Size;
  onAirports: (codes: string[]) => void;
}

/** The map's tap handler. It never changes, so that it does not redraw 500 markers. */
const useMapTap = (context: TapContext): ((place: LatLon) => void) => {
  const openAirports = useOpenAirports();
  const { complain } = useFeedback();
  const latest = useRef(context);
  useLayoutEffect(() => {
    latest.current = context;
  });

  return useCallback(
    (place) => {
      const { markers, camera, size, onAirports } = latest.current;
      openAirports()
        .then(async (sql) => {
          const outcome = await resolveTap(
            sql,
            place,
            markers,
            camera.current(),
            size,
          );
          if (outcome.kind === "zoom") camera.goTo(outcome.camera);
          if (outcome.kind === "airports") onAirports(outcome.codes);
        })
        .catch(complain("Couldn't read the airports"));
    },
    [openAirports, complain],
  );
};

export { useMapTap };
