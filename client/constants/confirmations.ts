import type { ConfirmationRequest } from "@/services/services";

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard your changes?",
  message: "They haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};
