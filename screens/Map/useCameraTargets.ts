import { useEffect, useEffectEvent, useRef } from "react";
import { greatCirclePath, type LatLon } from "../../utils/geo/sphere";
import { type Camera, fitCamera, type Size } from "../../utils/geo/viewport";
import type { MapCamera } from "./useMapCamera";

/** What another screen asked the map to show. */
type MapParams =
  { airport?: LatLon & { icao: string }; openNearby?: boolean } | undefined;

interface Targets {
  params: MapParams;
  route: readonly LatLon[];
  position: LatLon | null;
  size: Size;
}

const POSITION_ZOOM = 8;
const AIRPORT_ZOOM = 11;

const fitRoute = (route: readonly LatLon[], size: Size): Camera =>
  fitCamera(greatCirclePath(route), size, AIRPORT_ZOOM);

/** Where the map opens: on what was asked for, else on the route. Null leaves it to the last region. */
const openingCamera = ({
  params,
  route,
  size,
}: Omit<Targets, "position">): Camera | null => {
  if (params?.airport)
    return {
      lat: params.airport.lat,
      lon: params.airport.lon,
      zoom: AIRPORT_ZOOM,
    };
  return route.length > 0 ? fitRoute(route, size) : null;
};

/** Moves the camera for a newly shown airport or route, and for the first fix. Returns the "my position" action. */
const useCameraTargets = (
  camera: MapCamera,
  { params, route, position, size }: Targets,
): (() => void) => {
  const awaitingFix = useRef(false);
  const shown = useRef({ params, route });

  const goToPosition = (place: LatLon): void => {
    awaitingFix.current = false;
    camera.goTo({
      ...place,
      zoom: Math.max(POSITION_ZOOM, camera.current().zoom),
    });
  };

  const onRequest = useEffectEvent(() => {
    const asked =
      params !== shown.current.params && params?.airport ? params : undefined;
    const target = openingCamera({
      params: asked,
      route: route === shown.current.route ? [] : route,
      size,
    });
    shown.current = { params, route };
    if (!target) return;
    awaitingFix.current = false;
    camera.goTo(target);
  });
  useEffect(() => onRequest(), [params, route]);

  const onFirstFix = useEffectEvent(() => {
    if (!position) return;
    if (awaitingFix.current) goToPosition(position);
    else if (!camera.hasMoved() && route.length === 0 && !params?.airport)
      camera.goTo({ ...position, zoom: POSITION_ZOOM });
  });
  const hasFix = position !== null;
  useEffect(() => onFirstFix(), [hasFix]);

  return () => {
    if (position) goToPosition(position);
    else awaitingFix.current = true;
  };
};

export { openingCamera, useCameraTargets };
export type { MapParams };
