import { z } from "zod";

import { FIELD_LIMITS } from "@/constants/limits.generated";
import { TIME_ORDER_MESSAGE } from "@/lib/availability/hours";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/lib/core/field-schemas";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { ProfileRecords } from "@/lib/core/records";
import { getEventTimes, listEventHorses } from "@/lib/events/events";
import { canEditHorse } from "@/lib/permissions";
import { buildVenueBlockDrafts } from "@/lib/sync/closures";
import { buildEditDrafts, type EditBase } from "@/lib/sync/optimistic/field-edits";
import { generateId } from "@/services/ids";
import type { BarnEventRecord, HorseRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const LIMITS = FIELD_LIMITS.SaveBarnEventPayload;

export const EVENT_SCHEMA = z.object({
  title: buildRequiredTextSchema(LIMITS.title, "Say what’s happening."),
  dates: z.object({ startDate: z.string(), endDate: z.string() }),
  times: z
    .object({ start: z.string(), end: z.string() })
    .refine(({ start, end }) => start < end, TIME_ORDER_MESSAGE)
    .nullable(),
  audience: z.enum(["everyone", "staff"]),
  note: buildOptionalTextSchema(LIMITS.note),
  horseIds: z.array(z.string()),
  hasSignUp: z.boolean(),
  shouldNotify: z.boolean(),
  shouldRestHorses: z.boolean(),
  blockedVenueId: z.string().nullable(),
});

export type EventValues = z.infer<typeof EVENT_SCHEMA>;

export function buildEventValues(event: BarnEventRecord | undefined, date: string): EventValues {
  return {
    title: event?.title ?? "",
    dates: { startDate: event?.startDate ?? date, endDate: event?.endDate ?? date },
    times: event?.start ? getEventTimes(event) : null,
    audience: event?.audience ?? "everyone",
    note: event?.note ?? "",
    horseIds: event?.horseIds ?? [],
    hasSignUp: event?.hasSignUp ?? false,
    shouldNotify: !event,
    shouldRestHorses: false,
    blockedVenueId: null,
  };
}

/** A trainer cannot rest a client's horse. */
export function listRestableHorses(
  { profile, records }: ProfileRecords,
  horseIds: string[],
): HorseRecord[] {
  return listEventHorses(records, { horseIds }).filter(({ ownerProfileId }) =>
    canEditHorse(profile, records.barn, ownerProfileId),
  );
}

export function buildEventDrafts(base: EditBase, id: string, values: EventValues): MutationDraft[] {
  const { dates, times, shouldRestHorses, blockedVenueId, shouldNotify, ...fields } = values;
  const payload = {
    id,
    ...fields,
    ...dates,
    start: null,
    end: null,
    ...times,
    ...(shouldNotify && { shouldNotify }),
  };
  return buildEditDrafts(base, { type: "saveBarnEvent", payload });
}

/** The blocks and rest periods are records of their own, which later edits of the event keep. */
export function buildAvailabilityDrafts(
  viewerRecords: ProfileRecords,
  values: EventValues,
): MutationDraft[] {
  const { title, audience, dates, times, blockedVenueId: venueId } = values;
  // Clients receive the `reason` of every venue block, and of their own horses' rest periods.
  const reason = audience === "everyone" ? title : "";
  const horses = values.shouldRestHorses ? listRestableHorses(viewerRecords, values.horseIds) : [];
  const restDrafts = horses.map(({ id: horseId }): MutationDraft => ({
    type: "saveHorseRestPeriod",
    payload: { id: generateId(), horseId, ...dates, reason },
  }));
  if (!venueId) return restDrafts;
  const block = { ...dates, ...(times ?? WHOLE_DAY), venueId, reason };
  return [...restDrafts, ...buildVenueBlockDrafts(block, generateId)];
}
