import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { mapboxState, resetMapboxState } from "../../../dev/testing/mapboxMock";
import { ThemeScope } from "../../theme/ThemeScope";
import { createMapboxRouteMap } from "./mapboxRouteMap";

jest.mock("@rnmapbox/maps", () => jest.requireActual("../../../dev/testing/mapboxMock"));
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const VIEWPORT = { center: { lat: -16.8, lon: 179.5 }, zoom: 9, widthPt: 88, heightPt: 88 };
const WEST = { lat: -16.8, lon: 179 };
const EAST = { lat: -16.8, lon: -179.5 };
const OVERLAY = {
  segments: [
    [{ color: "#009933", positions: [WEST, EAST] }],
    [{ color: "#d00000", positions: [EAST, WEST] }],
  ],
  markers: [
    { kind: "stop", ...WEST },
    { kind: "end", ...EAST },
    { kind: "start", ...WEST },
  ],
};

beforeEach(() => {
  resetMapboxState();
  Constants.expoConfig.extra.mapboxAccessToken = "pk.test";
});

async function renderMap({ themeName = "day", ...props } = {}) {
  const { MapView } = createMapboxRouteMap();
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  await render(
    <ThemeScope name={themeName}>
      <MapView
        overlay={OVERLAY}
        viewport={VIEWPORT}
        isInteractive={false}
        bottomInsetPt={0}
        {...callbacks}
        {...props}
      />
    </ThemeScope>,
  );
  return callbacks;
}

function getFeatures(sourceId: string) {
  return screen.getAllByTestId("ShapeSource").find(({ props }) => props.id === sourceId).props.shape.features;
}

describe("MapView", () => {
  test("sets the token, then turns telemetry off, before the first map", async () => {
    await renderMap();

    expect(mapboxState.calls).toEqual(["setAccessToken", "setTelemetryEnabled(false)", "MapView"]);
  });

  test("reports an error and calls nothing in Mapbox without a token", async () => {
    Constants.expoConfig.extra.mapboxAccessToken = "";

    const { onError } = await renderMap();

    expect(onError).toHaveBeenCalled();
    expect(mapboxState.calls).toEqual([]);
  });

  test("reports a load once the tiles are rendered", async () => {
    const { onLoad } = await renderMap();

    await fireEvent(screen.getByTestId("MapView"), "didFinishLoadingMap");

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test("reports a loading error", async () => {
    const { onError } = await renderMap();

    await fireEvent(screen.getByTestId("MapView"), "mapLoadingError");

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("keeps the logo and the attribution above bottomInsetPt", async () => {
    await renderMap({ bottomInsetPt: 34 });

    expect(screen.getByTestId("MapView").props).toMatchObject({
      logoEnabled: true,
      logoPosition: { bottom: 42 },
      attributionEnabled: true,
      attributionPosition: { bottom: 42 },
    });
  });

  test.each([false, true])("pans and zooms only if isInteractive is %s", async (isInteractive) => {
    await renderMap({ isInteractive });

    expect(screen.getByTestId("MapView").props).toMatchObject({
      scrollEnabled: isInteractive,
      zoomEnabled: isInteractive,
    });
  });

  test("dims the dark style at night", async () => {
    await renderMap({ themeName: "night" });

    expect(screen.getByTestId("MapView").props.styleURL).toBe("mapbox://styles/mapbox/dark-v11");
    expect(screen.getByTestId("BackgroundLayer").props.style).toEqual({
      backgroundColor: "#140a02",
      backgroundOpacity: 0.6,
    });
  });

  test("starts the camera at the viewport, longitude first", async () => {
    await renderMap();

    expect(screen.getByTestId("Camera").props.defaultSettings).toEqual({
      centerCoordinate: [179.5, -16.8],
      zoomLevel: 9,
    });
  });

  test("has one line layer per segment, above the casing", async () => {
    await renderMap();

    expect(screen.getAllByTestId("LineLayer").map(({ props }) => props.id)).toEqual([
      "tarmark-casing-line",
      "tarmark-segment-line-0",
      "tarmark-segment-line-1",
    ]);
  });

  test("draws a line across the antimeridian without a jump", async () => {
    await renderMap();

    expect(getFeatures("tarmark-segment-0")[0].geometry.coordinates).toEqual([
      [179, -16.8],
      [180.5, -16.8],
    ]);
  });

  test("gives each kind of marker its own glyph", async () => {
    await renderMap();

    expect(getFeatures("tarmark-markers").map(({ properties }) => properties.text)).toEqual(["II", "■", "▶"]);
  });
});

describe("renderSnapshot", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function flushPromises() {
    return jest.advanceTimersByTimeAsync(0);
  }

  test("calls nothing in Mapbox until it is needed", async () => {
    createMapboxRouteMap();
    await flushPromises();

    expect(mapboxState.calls).toEqual([]);
  });

  test("requests only the viewport's area, and no file", async () => {
    void createMapboxRouteMap().renderSnapshot({ ...VIEWPORT, zoom: 0 }, "day");
    await flushPromises();

    expect(mapboxState.snapshots[0].options).toEqual({
      centerCoordinate: [179.5, -16.8],
      zoomLevel: 1,
      width: 176,
      height: 176,
      styleURL: "mapbox://styles/mapbox/outdoors-v12",
      writeToDisk: false,
      withLogo: false,
    });
  });

  test("decodes the data URI", async () => {
    const snapshot = createMapboxRouteMap().renderSnapshot(VIEWPORT, "day");
    await flushPromises();

    mapboxState.snapshots[0].finish("iVBORw==");

    expect([...(await snapshot)]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test("rejects when Mapbox does", async () => {
    const snapshot = createMapboxRouteMap().renderSnapshot(VIEWPORT, "day");
    await flushPromises();

    mapboxState.snapshots[0].fail();

    await expect(snapshot).rejects.toThrow("Snapshot failed");
  });

  test("rejects after 8 s without an answer", async () => {
    const rejection = expect(createMapboxRouteMap().renderSnapshot(VIEWPORT, "day")).rejects.toThrow(
      "8000 ms",
    );

    await jest.advanceTimersByTimeAsync(8000);

    await rejection;
  });

  test("rejects without a token", async () => {
    Constants.expoConfig.extra.mapboxAccessToken = "";

    await expect(createMapboxRouteMap().renderSnapshot(VIEWPORT, "day")).rejects.toThrow("mapboxAccessToken");
  });

  test("runs one snapshot at a time", async () => {
    const routeMap = createMapboxRouteMap();

    void routeMap.renderSnapshot(VIEWPORT, "day");
    void routeMap.renderSnapshot(VIEWPORT, "night");
    await flushPromises();

    expect(mapboxState.snapshots).toHaveLength(1);
  });

  test("skips a snapshot whose signal is aborted before its turn", async () => {
    const controller = new AbortController();
    const snapshot = createMapboxRouteMap().renderSnapshot(VIEWPORT, "day", controller.signal);

    controller.abort();

    await expect(snapshot).rejects.toThrow("aborted");
    expect(mapboxState.snapshots).toEqual([]);
  });
});
