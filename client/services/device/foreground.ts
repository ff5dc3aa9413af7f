import { AppState } from "react-native";

/** Calls `listener` each time the app returns to the foreground; returns the unsubscriber. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener();
  });
  return () => subscription.remove();
}
