import { createContext } from "react";
import type { View } from "react-native";

export interface FieldErrorHandlers {
  /** Returns the function that unregisters `view`. */
  registerError: (view: View) => () => void;
  /** With `view`, it scrolls only if that is the first error. */
  revealFirstError: (view?: View) => void;
}

/** Connects each `FieldError` to the scroll view of its screen or sheet. */
export const FieldErrorContext = createContext<FieldErrorHandlers | null>(null);
