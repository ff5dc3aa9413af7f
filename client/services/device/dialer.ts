import { sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";

import type { Dialer } from "@/services/services";

/** Both platforms reject on a device without the app, and iOS also for a text that fails to send. */
function reportSuccess(launch: Promise<unknown>): Promise<boolean> {
  return launch.then(
    () => true,
    () => false,
  );
}

export const dialer: Dialer = {
  // A comma makes the phone pause before it dials the extension.
  startCall: ({ number, extension }) =>
    reportSuccess(Linking.openURL(`tel:${number}${extension ? `,${extension}` : ""}`)),
  composeText: ({ number }, body) => reportSuccess(sendSMSAsync(number, body)),
  composeEmail: ({ recipient, subject, body }) => {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    return reportSuccess(Linking.openURL(`mailto:${recipient}?${query}`));
  },
};
