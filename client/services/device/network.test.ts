import { network } from "@/services/device/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const { configure, addEventListener } = jest.requireMock("@react-native-community/netinfo");

test("never polls a third party for reachability", () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test("unsubscribing removes NetInfo’s listener", () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = network.subscribeToConnectivity(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
