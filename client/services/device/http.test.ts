// Runs the API client on React Native's own XMLHttpRequest; only its native module is replaced.
import "react-native/Libraries/Core/setUpNavigator";
import "react-native/Libraries/Core/setUpXHR";

import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { createApiClient } from "@/services/api/client";
import { uploadPhoto } from "@/services/api/photos";
import { network } from "@/services/device/network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

const { sendRequest, abortRequest } = NativeModules.Networking;
const api = createApiClient({
  apiUrl: "http://localhost",
  network,
  isOnline: () => true,
  getHeaders: () => ({}),
});

/** Returns the request that reached the native module, whose signature differs by platform. */
async function receiveRequest() {
  await jest.advanceTimersByTimeAsync(0);
  if (Platform.OS === "ios") {
    const [request, reportId] = sendRequest.mock.lastCall;
    const id = sendRequest.mock.calls.length;
    reportId(id);
    return { ...request, id };
  }
  const [, , id, headerPairs, data, , incrementalUpdates, timeout] = sendRequest.mock.lastCall;
  return { id, headers: Object.fromEntries(headerPairs), data, incrementalUpdates, timeout };
}

/** Starts a response with status 200, and sends each of `chunks` after `intervalMs`. */
async function sendChunks(requestId: number, chunks: string[], intervalMs: number) {
  DeviceEventEmitter.emit("didReceiveNetworkResponse", [requestId, 200, {}, ""]);
  for (const chunk of chunks) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    // Android reports -1 for the progress and the length of a gzipped body.
    DeviceEventEmitter.emit("didReceiveNetworkIncrementalData", [requestId, chunk, -1, -1]);
  }
}

test("asks the system for progress events, and sets no limit on the whole transfer", async () => {
  void api.post("/sync").catch(() => undefined);

  expect(await receiveRequest()).toMatchObject({ incrementalUpdates: true, timeout: 0 });
});

test("a response that takes 57 seconds, with data every 19, arrives whole", async () => {
  const response = api.post("/sync");
  const { id } = await receiveRequest();

  await sendChunks(id, ['{"rev', 'ision"', ":7}"], 19_000);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [id, null]);

  expect((await response).data).toEqual({ revision: 7 });
});

test("a response that stalls for 20 seconds is aborted", async () => {
  const outcome = api.post("/sync").catch((error) => error);
  const { id } = await receiveRequest();

  await sendChunks(id, ['{"rev'], 1000);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toMatchObject({ code: "network_unreachable" });
  expect(abortRequest).toHaveBeenLastCalledWith(id);
});

test("a connection that drops in the middle of a response fails as unreachable", async () => {
  const outcome = api.post("/sync").catch((error) => error);
  const { id } = await receiveRequest();

  await sendChunks(id, ['{"rev'], 1000);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [id, "The connection was lost.", false]);

  expect(await outcome).toMatchObject({ code: "network_unreachable" });
});

test("a photo is sent as a file part, without a content type that would hide the boundary", async () => {
  const form = new FormData();
  form.append("file", { uri: "file:///photo.jpg", name: "photo", type: "image/jpeg" });

  void uploadPhoto(api, "/barn/cover-photo", form).catch(() => undefined);

  const { headers, data } = await receiveRequest();
  expect(data.formData).toMatchObject([{ fieldName: "file", uri: "file:///photo.jpg" }]);
  expect(headers).not.toHaveProperty("content-type");
});
