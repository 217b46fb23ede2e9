// Stands in for react-native-maps: a list of markers and lines, with a camera that reports as each platform does.
const { Component, createElement } = require("react");
const { Platform, View } = require("react-native");
const { latAt, worldSize, worldY } = require("../../utils/geo/mercator");
const { wrapLon } = require("../../utils/geo/sphere");

/** `view` is the mounted map, and `markerRenders` counts every time that a marker was drawn. */
const googleMap = {
  hasKey: true,
  view: null,
  size: { width: 390, height: 640 },
  markerRenders: 0,
};

class MapView extends Component {
  camera = this.props.initialCamera;

  componentDidMount() {
    googleMap.view = this;
    this.props.onLayout();
    this.props.onMapReady();
  }

  corners() {
    const { center, zoom } = this.camera;
    const [across, down] = [googleMap.size.width, googleMap.size.height].map(
      (side) => side / 2 / worldSize(zoom),
    );
    const y = worldY(center.latitude);
    return {
      south: latAt(y + down),
      north: latAt(y - down),
      west: wrapLon(center.longitude - 360 * across),
      east: wrapLon(center.longitude + 360 * across),
    };
  }

  async getMapBoundaries() {
    const { south, west, north, east } = this.corners();
    return {
      southWest: { latitude: south, longitude: west },
      northEast: { latitude: north, longitude: east },
    };
  }

  animateCamera(camera, { isGesture = false }) {
    this.props.onRegionChangeStart({}, { isGesture });
    this.camera = camera;
    const { south, west, north, east } = this.corners();
    const span = east > west ? east - west : east - west + 360;
    const lons =
      Platform.OS === "ios"
        ? { longitude: west + span / 2, longitudeDelta: span }
        : { longitude: camera.center.longitude, longitudeDelta: east - west };
    this.props.onRegionChangeComplete({
      latitude: (south + north) / 2,
      latitudeDelta: north - south,
      ...lons,
    });
  }

  pan(latitude, longitude, zoom) {
    this.animateCamera(
      { center: { latitude, longitude }, zoom },
      { isGesture: true },
    );
  }

  render() {
    return createElement(View, { testID: "google-map" }, this.props.children);
  }
}

const Marker = (props) => {
  googleMap.markerRenders++;
  return createElement("Marker", { testID: "marker", ...props });
};
const Polyline = (props) =>
  createElement("Polyline", { testID: "route", ...props });

module.exports = {
  __esModule: true,
  default: MapView,
  Marker,
  Polyline,
  PROVIDER_GOOGLE: "google",
  googleMap,
};
