import { Alert } from "react-native";

import type { ConfirmationRequest } from "@/constants/confirmations";

export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
