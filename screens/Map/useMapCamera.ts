import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import type { CameraRequest, MapViewProps } from "../../components/Map/mapView";
import { saveCamera } from "../../utils/device/cameraStorage";
import { clamp } from "../../utils/geo/mercator";
import {
  type Camera,
  MAX_ZOOM,
  normaliseRegion,
  type Region,
  type Size,
  type Viewport,
  wholeWorld,
} from "../../utils/geo/viewport";

interface MapCamera extends Pick<MapViewProps, "onMove" | "onRegion"> {
  request: CameraRequest;
  /** The view, once it has been still for the debounce. */
  viewport: Viewport | null;
  /** Where the camera is now, or is on its way to. */
  current: () => Camera;
  /** Whether anything has moved the map since it opened. */
  hasMoved: () => boolean;
  goTo: (camera: Camera) => void;
}

const DEBOUNCE_MS = 300;

const useMapCamera = (opening: Camera, size: Size): MapCamera => {
  const [request, setRequest] = useState<CameraRequest>({
    ...opening,
    serial: 0,
  });
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const live = useRef({ camera: opening, size, moved: false, serial: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    live.current.size = size;
  }, [size]);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onMove = useCallback((byGesture: boolean) => {
    clearTimeout(timer.current);
    live.current.moved ||= byGesture;
  }, []);

  const onRegion = useCallback((region: Region) => {
    const { serial } = live.current;
    const read = (): Viewport | null =>
      normaliseRegion(region, live.current.size);
    const reported = read();
    if (!reported) return;
    live.current.camera = reported.camera;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      // After a resize, the report can arrive before the new size does.
      const settled = read() ?? reported;
      if (serial === live.current.serial) live.current.camera = settled.camera;
      setViewport(settled);
      // A view that is created anew, as for a change of theme, then opens where this one is.
      setRequest((last) =>
        last.serial === serial ? { ...settled.camera, serial } : last,
      );
      saveCamera(settled.camera);
    }, DEBOUNCE_MS);
  }, []);

  const controls = useMemo(
    () => ({
      current: () => live.current.camera,
      hasMoved: () => live.current.moved,
      goTo: ({ lat, lon, zoom }: Camera) => {
        const camera = {
          lat,
          lon,
          zoom: clamp(zoom, wholeWorld(live.current.size).zoom, MAX_ZOOM),
        };
        const serial = live.current.serial + 1;
        Object.assign(live.current, { camera, serial, moved: true });
        setRequest({ ...camera, serial });
      },
    }),
    [],
  );

  return { request, viewport, onMove, onRegion, ...controls };
};

export { useMapCamera };
export type { MapCamera };
