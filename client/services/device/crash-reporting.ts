import Bugsnag, { type Client, Event } from "@bugsnag/expo";

// Bugsnag starts NetInfo, which this import keeps from polling a third party's URL.
import "@/services/device/network";

const DELIVERY_TIMEOUT_MS = 3000;
const REDACTED = "[REDACTED]";
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

interface Delivery {
  sendEvent: (payload: { apiKey: string }, onSettled: (error: unknown) => void) => void;
}

declare module "@bugsnag/expo" {
  // The members that a delivery needs, which the published types leave out.
  interface Client {
    _config: { endpoints: { notify: string } };
    _setDelivery: (createDelivery: (client: Client) => Delivery) => void;
  }
}

/** Sends each report once. The default delivery queues failed ones on disk, and no option stops it. */
function createSingleAttemptDelivery(client: Client): Delivery {
  return {
    sendEvent(payload, onSettled) {
      fetch(client._config.endpoints.notify, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          "Bugsnag-Api-Key": payload.apiKey,
          "Bugsnag-Payload-Version": "4",
          "Bugsnag-Sent-At": new Date().toISOString(),
        },
        body: JSON.stringify(payload),
        // After a fatal error the app is frozen until `onSettled` is called.
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      }).then(() => onSettled(null), onSettled);
    },
  };
}

function removeIdentifiers(event: Event): void {
  event.device.id = undefined;
  // Bugsnag's server fills a missing user id or `clientIp` with the sender's IP address.
  event.setUser(REDACTED);
  event.request.clientIp = REDACTED;
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(UUID_PATTERN, REDACTED);
  }
}

/** Bugsnag reads the secure store as it starts. That can throw on Android, and must not stop the app. */
function startClient(apiKey: string): Client | undefined {
  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  try {
    return Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError(event) {
        removeIdentifiers(event);
        return event.unhandled;
      },
    });
  } catch (error) {
    // The handler of a client without a delivery would never pass a fatal error on.
    ErrorUtils.setGlobalHandler(defaultErrorHandler);
    console.warn("crash reporting is off, because Bugsnag.start failed", error);
    return undefined;
  }
}

/** Starts reporting unhandled errors; returns the function that reports a render error as one. */
export function startCrashReporting(apiKey: string): ((error: Error) => void) | undefined {
  const client = startClient(apiKey);
  if (!client) return undefined;
  client._setDelivery(createSingleAttemptDelivery);

  return (error) => {
    const severityReason = { type: "unhandledException" };
    const handledState = { severity: "error", unhandled: true, severityReason };
    client._notify(Event.create(error, true, handledState, "ErrorBoundary", 1));
  };
}
