import { z } from "zod";

// The lookahead keeps "example.com:8080" from being read as a scheme.
const URL_SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i;
const WEBSITE_URL_SCHEMA = z.url({ protocol: /^https?$/, hostname: /\./ });

function addDefaultScheme(text: string): string {
  return URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`;
}

/** Returns `text` as an http(s) URL, or null. The server's check is too late for an offline edit. */
export function parseWebsiteUrl(text: string): string | null {
  const url = addDefaultScheme(text);
  return !/\s/.test(url) && WEBSITE_URL_SCHEMA.safeParse(url).success ? url : null;
}
