import { createContext, type ReactNode } from "react";
import type { StoreApi } from "zustand";

export interface OverlayEntry {
  content: ReactNode;
  /** False while another screen covers the one that opened the overlay. */
  isVisible: boolean;
  onClose: () => void;
}

/** The mounted overlays by id, from bottom to top. */
export type OverlayStore = StoreApi<Record<string, OverlayEntry>>;

export const OverlayStoreContext = createContext<OverlayStore | null>(null);
