import type { ReactNode } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import type { Action } from "@/hooks/useAction";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { findRangeError } from "@/lib/availability/hours";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findLocationStep } from "@/lib/bookings/location";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { explainClassConflict } from "@/screens/classes/form/conflict-messages";
import { formatDate } from "@/services/locale";
import type { GroupClassDetails } from "@/types/mutations";

interface ClassFormFooterProps {
  label: string;
  details: GroupClassDetails;
  context: BookingContext;
  /** The conflict that prevents saving. */
  conflict: SkippedEntry | undefined;
  missingStep?: string;
  submit: Action;
}

export function ClassFormFooter({
  label,
  details,
  context,
  conflict,
  missingStep,
  submit,
}: ClassFormFooterProps): ReactNode {
  const openRoute = useOpenRoute();
  const rangeError = findRangeError(details, []);
  const explanation = conflict && !rangeError ? explainClassConflict(conflict, context) : undefined;
  const nextStep = explanation?.nextStep;
  const datePrefix =
    conflict && conflict.date !== details.date ? `${formatDate(conflict.date, "monthDay")}: ` : "";

  return (
    <BookingFooter
      label={label}
      status={submit}
      missingStep={findLocationStep(details) ?? missingStep}
      conflictMessage={explanation ? datePrefix + explanation.message : rangeError}
      conflictAction={
        nextStep && { label: nextStep.label, onPress: () => openRoute(nextStep.route) }
      }
      onPress={submit.run}
    />
  );
}
