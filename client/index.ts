import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/App";
import { TimePicker } from "@/components/forms/TimePicker";
import { BUGSNAG_API_KEY, requireConfiguredApiUrl } from "@/constants/configuration";
import { startCrashReporting } from "@/services/device/crash-reporting";
import { DEVICE_SERVICES } from "@/services/device/device-services";
import { devicePush, localNotifications } from "@/services/device/notifications";
import { createUnavailableBilling } from "@/services/device/unavailable-billing";
import type { Services } from "@/services/services";

const onRenderError = BUGSNAG_API_KEY ? startCrashReporting(BUGSNAG_API_KEY) : undefined;

void preventAutoHideAsync();

const services: Services = {
  ...DEVICE_SERVICES,
  TimePicker,
  apiUrl: requireConfiguredApiUrl(),
  createBilling: createUnavailableBilling,
  push: devicePush,
  localNotifications,
};

registerRootComponent(() => createElement(App, { services, onRenderError }));
