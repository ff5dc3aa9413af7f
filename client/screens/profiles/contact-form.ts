import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { buildOptionalTextSchema } from "@/lib/core/field-schemas";
import { isPhoneNumber } from "@/lib/profiles/phone-numbers";

const LIMITS = FIELD_LIMITS.SaveContactDetailsPayload;
const PHONE_MESSAGE = "Enter one phone number, with its area code.";
const PHONE_SCHEMA = buildOptionalTextSchema(LIMITS.phone);

export const MAX_EMERGENCY_CONTACT_COUNT = LIMITS.emergencyContacts.maxItems;

export const CONTACT_SCHEMA = z.object({
  phone: PHONE_SCHEMA.refine((text) => text === "" || isPhoneNumber(text), PHONE_MESSAGE),
  emergencyContacts: z
    .array(
      z.object({
        name: buildOptionalTextSchema(FIELD_LIMITS.EmergencyContact.name),
        relationship: buildOptionalTextSchema(FIELD_LIMITS.EmergencyContact.relationship),
        phone: PHONE_SCHEMA.refine(isPhoneNumber, PHONE_MESSAGE),
      }),
    )
    // Linking two profiles keeps the contacts of both, which can exceed the limit.
    .max(MAX_EMERGENCY_CONTACT_COUNT),
  safetyNote: buildOptionalTextSchema(LIMITS.safetyNote),
});
