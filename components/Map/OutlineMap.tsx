"use dom";

import "leaflet/dist/leaflet.css";
import "../../styles/map/outline.css";
import type { DOMProps } from "expo/dom";
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useRef,
} from "react";
import palettes from "../../styles/palette.json";
import type { MapViewProps } from "./mapView";
import { createOutlineView, type OutlineView } from "./outline/outlineView";

interface OutlineMapProps extends MapViewProps {
  /** Read by Expo, which runs this component in a web view on a phone. */
  dom?: DOMProps;
}

/** The offline map: Natural Earth's outlines in Leaflet. It needs no key and no network. */
const OutlineMap = (props: OutlineMapProps): ReactElement => {
  const { camera, markers, route, dark } = props;
  const container = useRef<HTMLDivElement>(null);
  const view = useRef<OutlineView>(null);
  const latest = useRef(props);
  const palette = dark ? palettes.dark : palettes.light;

  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    if (!container.current) return undefined;
    view.current = createOutlineView(container.current, () => latest.current);
    return view.current.remove;
  }, []);

  // Props reach a web view as fresh copies, so only their content says what changed.
  const routeText = JSON.stringify(route);
  useEffect(() => view.current?.showRoute(latest.current.route), [routeText]);
  useEffect(() => view.current?.moveTo(latest.current.camera), [camera.serial]);
  useEffect(() => view.current?.paint(palette), [palette]);
  useLayoutEffect(() => view.current?.showMarkers(markers), [markers]);

  const colours = {
    "--sea": palette.sea,
    "--land": palette.land,
    "--text": palette.text,
  } as CSSProperties;
  return (
    <div className="outline-frame" style={colours}>
      <div ref={container} role="application" aria-label="Airport map" />
    </div>
  );
};

export default OutlineMap;
