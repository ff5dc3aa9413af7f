// Form validation. The limits come from the API's `FIELD_LIMITS`, so each is declared once.
import { z } from "zod";

import { hasVisibleCharacter } from "@/lib/core/text";

interface TextLimits {
  maxLength: number;
}

// The server alone checks these formats; its own messages are for programmers.
const INVALID_FIELD_MESSAGES: Record<string, string> = {
  email: "Enter an email address, like name@example.com.",
  websiteUrl: "Enter a web address, like maplestables.com.",
};

export function buildOptionalTextSchema({ maxLength }: TextLimits): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function buildRequiredTextSchema(limits: TextLimits, emptyMessage: string): z.ZodString {
  return buildOptionalTextSchema(limits).refine(hasVisibleCharacter, emptyMessage);
}

export function describeInvalidField(field: string): string {
  return INVALID_FIELD_MESSAGES[field] ?? "Check this and try again.";
}
