import { openBrowserAsync } from "expo-web-browser";

import { type Action, useAction } from "@/hooks/useAction";

/** Opens a URL in the in-app browser, which accepts only a lowercase scheme. */
export function useOpenWebPage(): Action<[url: string]> {
  return useAction((url: string) =>
    openBrowserAsync(url.replace(/^https?:/i, (scheme) => scheme.toLowerCase())),
  );
}
