import { createTestContext } from "../../dev/testing/createTestContext";
import { storeHillRide } from "../../dev/testing/hillRide";
import { deleteRide } from "./rideEditing";
import { loadThumbnailUri } from "./thumbnails";
import { trimRide } from "./track/trimRide";

const PNG = Uint8Array.of(1, 2, 3);
const VIEWPORT = { center: { lat: 46.5, lon: 11.5 }, zoom: 9, widthPt: 88, heightPt: 88 };

async function createFixture() {
  const context = await createTestContext();
  const { id: rideId } = await storeHillRide(context);
  const renderSnapshot = jest.fn(async () => PNG);
  function loadUri(overrides = {}, signal?: AbortSignal) {
    const request = { rideId, viewport: VIEWPORT, themeName: "day", ...overrides };
    return loadThumbnailUri(context, { renderSnapshot }, request, signal);
  }
  return { context, rideId, renderSnapshot, loadUri };
}

test("caches the snapshot in the ride's thumbnail directory", async () => {
  const { context, rideId, loadUri } = await createFixture();

  const uri = await loadUri();

  const path = `thumbnails/${rideId}/day_88_88_46.50000_11.50000_9.000.png`;
  expect(uri).toBe(`memory:///${path}`);
  expect(context.fileCache.readBytes(path)).toEqual(PNG);
});

test("renders a thumbnail once", async () => {
  const { renderSnapshot, loadUri } = await createFixture();

  await loadUri();
  await loadUri();

  expect(renderSnapshot).toHaveBeenCalledTimes(1);
});

test("has a file for each theme", async () => {
  const { loadUri } = await createFixture();

  expect(await loadUri({ themeName: "night" })).not.toBe(await loadUri());
});

test("renders the thumbnail again after a trim", async () => {
  const { context, rideId, renderSnapshot, loadUri } = await createFixture();
  await loadUri();

  await trimRide(context, rideId, { startDistanceM: 1000, endDistanceM: Infinity });
  await loadUri();

  expect(renderSnapshot).toHaveBeenCalledTimes(2);
});

test("caches nothing when the snapshot fails", async () => {
  const { context, renderSnapshot, loadUri } = await createFixture();
  renderSnapshot.mockRejectedValue(new Error("offline"));

  await expect(loadUri()).rejects.toThrow("offline");

  expect(context.fileCache.listPaths()).toEqual([]);
});

test("caches nothing for a ride that is deleted during the snapshot", async () => {
  const { context, rideId, renderSnapshot, loadUri } = await createFixture();
  renderSnapshot.mockImplementation(() => deleteRide(context, rideId).then(() => PNG));

  await expect(loadUri()).rejects.toThrow("deleted");

  expect(context.fileCache.listPaths()).toEqual([]);
});

test("caches nothing once its signal is aborted", async () => {
  const { context, loadUri } = await createFixture();

  await expect(loadUri({}, AbortSignal.abort())).rejects.toThrow("aborted");

  expect(context.fileCache.listPaths()).toEqual([]);
});
