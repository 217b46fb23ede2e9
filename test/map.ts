import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openTab } from "./app";
import { googleMap } from "./fakes/maps";

/** Gives the map screen its size, as a phone's layout pass would. */
const layOutMap = async () => {
  await fireEvent(await screen.findByTestId("map-room"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await screen.findByText("Find airport");
};

const openMap = async () => {
  await openTab("Map");
  await layOutMap();
};

const markers = () =>
  screen.queryAllByTestId("marker").map(({ props }) => ({
    ...props.coordinate,
    bitmap: props[Platform.OS === "ios" ? "icon" : "image"].replace(
      "bitmap ",
      "",
    ),
    press: () => act(() => props.onPress()),
  }));

const markerNear = (lat, lon) =>
  waitFor(() => {
    const found = markers().find(
      ({ latitude, longitude, bitmap }) =>
        bitmap !== "position" &&
        Math.hypot(latitude - lat, longitude - lon) < 0.01,
    );
    expect(found).toBeDefined();
    return found;
  });

const pan = (lat, lon, zoom) => act(() => googleMap.view.pan(lat, lon, zoom));

const expectCentre = (lat, lon) =>
  waitFor(() =>
    expect(googleMap.view.camera.center).toEqual({
      latitude: expect.closeTo(lat, 0),
      longitude: expect.closeTo(lon, 0),
    }),
  );

export { expectCentre, layOutMap, markerNear, markers, openMap, pan };
