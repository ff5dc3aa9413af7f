import { z } from "zod";

import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  describeInvalidField,
} from "@/lib/input/field-schemas";
import { addCategoryName } from "@/lib/listing/categories";
import { parseWebsiteUrl } from "@/lib/listing/website-url";
import { FIELD_LIMITS } from "@/services/api/limits.generated";
import type { BarnCard, BarnListing, CategoryRecord } from "@/services/api/types.generated";

const LIMITS = FIELD_LIMITS.BarnListing;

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
): BarnListing {
  const knownNames = categories.map(({ name }) => name);
  const names = addCategoryName(categoryNames, newCategoryName, knownNames);
  return {
    ...details,
    websiteUrl: parseWebsiteUrl(websiteUrl),
    categoryIds: categories.filter(({ name }) => names.includes(name)).map(({ id }) => id),
    newCategoryNames: names.filter((name) => !knownNames.includes(name)),
  };
}
