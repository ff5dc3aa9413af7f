export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
}

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard your changes?",
  message: "They haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

export const SUBSCRIPTION_REMINDER =
  "If you have a subscription, cancel it in your phone’s app store.";
