// The development entry: the real app, with fakes handed in and the dev panel on top.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { TimePicker } from "@/components/forms/TimePicker";
import { OverlayHost } from "@/components/layout/OverlayHost";
import { DEVICE_SERVICES } from "@/services/device/device-services";
import type { Services } from "@/services/services";

import { BROWSER_SERVICES } from "./browser/browser-services";
import { keepCoveredScreensLaidOut } from "./browser/covered-screens";
import { addAirplaneMode } from "./fakes/airplane-mode";
import { createFakeBilling } from "./fakes/billing";
import { fakeLocalNotifications, fakePush } from "./fakes/push";
import { DevPanel } from "./panel/DevPanel";

const API_PORT = 8000;
const isBrowser = Platform.OS === "web";

/** The API runs beside Expo, unless the preview's address has an `apiUrl` parameter. */
function resolveDevServerUrl(): string {
  const expoUrl = new URL(
    isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return expoUrl.searchParams.get("apiUrl") ?? `http://${expoUrl.hostname}:${API_PORT}`;
}

const services: Services = {
  ...DEVICE_SERVICES,
  TimePicker,
  ...(isBrowser && BROWSER_SERVICES),
  apiUrl: resolveDevServerUrl(),
  network: addAirplaneMode(DEVICE_SERVICES.network),
  createBilling: createFakeBilling,
  push: fakePush,
  localNotifications: fakeLocalNotifications,
};

const devPanel = createElement(OverlayHost, null, createElement(DevPanel));

if (isBrowser) keepCoveredScreensLaidOut();
registerRootComponent(() => createElement(App, { services }, devPanel));
