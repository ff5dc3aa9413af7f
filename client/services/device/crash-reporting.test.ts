import Bugsnag, { type Client } from "@bugsnag/expo";
import NetInfo from "@react-native-community/netinfo";
import { getItem } from "expo-secure-store";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json as readJson } from "node:stream/consumers";
import { runInThisContext } from "node:vm";

import { startCrashReporting } from "@/services/device/crash-reporting";
import { buildCodedError } from "@/testing/coded-error";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({ getItem: jest.fn(() => null), setItem: jest.fn() }));
// The disk queue of the default delivery.
jest.mock("@bugsnag/delivery-expo/queue");

const API_KEY = "0123456789abcdef0123456789abcdef";
const server = createServer();
const handleFatalError = jest.fn();
let client: Client;
let reportRenderError: ReturnType<typeof startCrashReporting>;

/** Resolves to the body of the next request to the loopback server, which `respond` then answers. */
function receiveReport(respond: (response: ServerResponse) => void = (response) => response.end()) {
  return new Promise((resolve) => {
    server.once("request", async (request: IncomingMessage, response: ServerResponse) => {
      resolve(await readJson(request));
      respond(response);
    });
  });
}

/** Resolves when Bugsnag has passed `error` on to React Native's own handler. */
function throwFatalError(error: Error) {
  return new Promise((resolve) => {
    handleFatalError.mockImplementationOnce(resolve);
    ErrorUtils.getGlobalHandler()(error, true);
  });
}

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  const url = `http://127.0.0.1:${typeof address === "object" && address?.port}`;
  // The preset's `fetch` is a native module's mock, so take Node's own.
  globalThis.fetch = jest.fn<Promise<Response>, unknown[]>(runInThisContext("fetch"));
  ErrorUtils.setGlobalHandler(handleFatalError);
  jest.spyOn(Bugsnag, "start").mockImplementation((options) => {
    const endpoints = { notify: url, sessions: url };
    client = Bugsnag.createClient(Object.assign({ apiKey: "" }, options, { endpoints }));
    return client;
  });
  reportRenderError = startCrashReporting(API_KEY);
});
beforeEach(() => void jest.useRealTimers());
afterEach(() => void jest.mocked(fetch).mockClear());
afterAll(() => once(server.close(), "close"));

test("sends no session at the start", () => {
  expect(fetch).not.toHaveBeenCalled();
});

test("turns off NetInfo’s polling before Bugsnag starts it", () => {
  const [configureOrder = Infinity] = jest.mocked(NetInfo.configure).mock.invocationCallOrder;
  const [fetchOrder] = jest.mocked(NetInfo.fetch).mock.invocationCallOrder;

  expect(fetchOrder).toBeGreaterThan(configureOrder);
});

test("reports an unhandled error without identifiers or usage data", async () => {
  const error = new Error("no profile 3f2b8c1e-9d4a-4e6f-8a7b-0c1d2e3f4a5b");

  const [report] = await Promise.all([receiveReport(), throwFatalError(error)]);

  expect(report).toMatchObject({
    apiKey: API_KEY,
    events: [
      {
        unhandled: true,
        exceptions: [{ message: "no profile [REDACTED]" }],
        user: { id: "[REDACTED]" },
        request: { clientIp: "[REDACTED]" },
        breadcrumbs: [],
      },
    ],
  });
  expect(report).not.toHaveProperty("events.0.device.id");
  expect(report).not.toHaveProperty("events.0.session");
});

test("reports a render error as unhandled", async () => {
  const report = receiveReport();

  reportRenderError?.(new Error("render failed"));

  expect(await report).toMatchObject({ events: [{ unhandled: true, severity: "error" }] });
});

test("does not report a handled error", async () => {
  await new Promise((resolve) => client.notify(new Error("handled"), undefined, resolve));

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ["drops the connection", (response: ServerResponse) => response.destroy()],
  ["answers 503", (response: ServerResponse) => response.writeHead(503).end()],
])("drops the report after one attempt if the service %s", async (_, respond) => {
  await Promise.all([receiveReport(respond), throwFatalError(new Error("fatal"))]);

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(jest.requireMock("@bugsnag/delivery-expo/queue").prototype.enqueue).not.toHaveBeenCalled();
});

describe("with a secure store that throws", () => {
  beforeEach(() => {
    ErrorUtils.setGlobalHandler(handleFatalError);
    jest.spyOn(console, "warn").mockImplementation();
    jest.mocked(getItem).mockImplementationOnce(() => {
      throw buildCodedError("ERR_DECRYPT");
    });
  });

  test("the app starts without crash reporting", () => {
    expect(startCrashReporting(API_KEY)).toBeUndefined();
  });

  test("a fatal error still reaches React Native", async () => {
    const error = new Error("fatal");
    startCrashReporting(API_KEY);

    expect(await throwFatalError(error)).toBe(error);
  });
});
