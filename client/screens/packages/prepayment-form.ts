// One form edits both packages and tuitions, so that a new record can switch between the two.
import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { buildOptionalTextSchema } from "@/lib/core/field-schemas";
import { isPackage } from "@/lib/credits/balances";
import type { Prepayment } from "@/lib/credits/ledger";
import { DEFAULT_MAKE_UP_TERMS } from "@/lib/sync/optimistic/package-changes";
import type { MutationDraft } from "@/types/mutations";

const DEFAULT_BOOKING_COUNT = 10;

export const PREPAYMENT_SCHEMA = z.object({
  type: z.enum(["package", "tuition"]),
  kind: z.enum(["lesson", "training"]),
  startDate: z.string(),
  endDate: z.string().nullable(),
  note: buildOptionalTextSchema(FIELD_LIMITS.SavePackagePayload.note),
  bookingCount: z.number(),
  isPaid: z.boolean(),
  makeUpsPerMonth: z.number(),
  makeUpDays: z.number(),
});

export type PrepaymentValues = z.infer<typeof PREPAYMENT_SCHEMA>;

export function getDefaultValues(
  prepayment: Prepayment | undefined,
  today: string,
): PrepaymentValues {
  return {
    type: prepayment && !isPackage(prepayment) ? "tuition" : "package",
    kind: "lesson",
    startDate: today,
    endDate: null,
    note: "",
    bookingCount: DEFAULT_BOOKING_COUNT,
    isPaid: false,
    ...DEFAULT_MAKE_UP_TERMS,
    ...prepayment,
  };
}

export function buildSaveDraft(
  key: Pick<Prepayment, "id" | "clientProfileId">,
  values: PrepaymentValues,
): MutationDraft {
  const { type, bookingCount, isPaid, makeUpsPerMonth, makeUpDays, ...fields } = values;
  return type === "package"
    ? { type: "savePackage", payload: { ...key, ...fields, bookingCount, isPaid } }
    : { type: "saveTuition", payload: { ...key, ...fields, makeUpsPerMonth, makeUpDays } };
}

export function buildDeletionDraft(prepayment: Prepayment): MutationDraft {
  return isPackage(prepayment)
    ? { type: "deletePackage", payload: { packageId: prepayment.id } }
    : { type: "deleteTuition", payload: { tuitionId: prepayment.id } };
}
