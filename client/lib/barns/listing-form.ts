import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  describeInvalidField,
} from "@/lib/core/field-schemas";
import { hasVisibleCharacter } from "@/lib/core/text";
import type { BarnCard, CategoryRecord, SaveBarnPayload } from "@/types/api.generated";

const LIMITS = FIELD_LIMITS.SaveBarnPayload;

const LISTING_FIELDS_SCHEMA = z.object({
  name: buildRequiredTextSchema(LIMITS.name, "Enter your barn’s name."),
  locale: buildOptionalTextSchema(LIMITS.locale),
  description: buildOptionalTextSchema(LIMITS.description),
  websiteUrl: buildOptionalTextSchema({
    maxLength: LIMITS.websiteUrl.maxLength - "https://".length,
  }).refine(
    (text) => text === "" || parseWebsiteUrl(text) !== null,
    describeInvalidField("websiteUrl"),
  ),
  timeZone: z.string(),
  categoryNames: z.array(z.string()),
  /** Typed but not yet added; it is saved with the others, so that it is not lost. */
  newCategoryName: z.string(),
});

export type ListingValues = z.infer<typeof LISTING_FIELDS_SCHEMA>;

function countCategories({ categoryNames, newCategoryName }: ListingValues): number {
  return addCategoryName(categoryNames, newCategoryName).length;
}

export const LISTING_SCHEMA = LISTING_FIELDS_SCHEMA.refine(
  (values) => countCategories(values) > 0,
  {
    path: ["categoryNames"],
    error: "Pick or add at least one category.",
  },
).refine((values) => countCategories(values) <= LIMITS.categoryIds.maxItems, {
  path: ["categoryNames"],
  error: `Pick at most ${LIMITS.categoryIds.maxItems} categories.`,
});

export function buildListingValues(
  barn: Partial<BarnCard> & Pick<BarnCard, "timeZone">,
): ListingValues {
  const { name = "", locale = "", description = "", categoryNames = [], timeZone } = barn;
  const websiteUrl = barn.websiteUrl ?? "";
  return { name, locale, description, websiteUrl, timeZone, categoryNames, newCategoryName: "" };
}

export function buildListing(
  { categoryNames, newCategoryName, websiteUrl, ...details }: ListingValues,
  categories: CategoryRecord[],
): Required<SaveBarnPayload> {
  const knownNames = categories.map(({ name }) => name);
  const names = addCategoryName(categoryNames, newCategoryName, knownNames);
  return {
    ...details,
    websiteUrl: parseWebsiteUrl(websiteUrl),
    categoryIds: categories.filter(({ name }) => names.includes(name)).map(({ id }) => id),
    newCategoryNames: names.filter((name) => !knownNames.includes(name)),
  };
}

/** Ignores case, as the server does. */
function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Adds `typedName` to `selectedNames` once, in the spelling of `knownNames` if it is one of them. */
export function addCategoryName(
  selectedNames: string[],
  typedName: string,
  knownNames: string[] = [],
): string[] {
  const name = typedName.trim().replace(/\s+/g, " ");
  if (!hasVisibleCharacter(name) || selectedNames.some((other) => isSameName(other, name)))
    return selectedNames;
  return [...selectedNames, knownNames.find((other) => isSameName(other, name)) ?? name];
}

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
