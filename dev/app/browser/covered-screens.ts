/**
 * Hides a covered screen without removing its layout, as a phone does. Under React Navigation's
 * `display: none`, FlashList measures each row as empty and mounts the whole list.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
