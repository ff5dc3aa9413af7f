import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { useReviewedSave } from "@/components/booking/useReviewedSave";
import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import type { ColorName } from "@/constants/theme";
import { useBooking } from "@/hooks/bookings/useHistory";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useProfileState, useRecords } from "@/hooks/useProfileSession";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { listScheduleIds } from "@/lib/sync/queue";
import { formatUnitLabel, formatUnitValue } from "@/screens/unsaved/field-descriptions";
import {
  findDraftValues,
  findRecord,
  selectSupersededFields,
} from "@/screens/unsaved/superseded-edits";
import { formatDate } from "@/services/locale";
import type { SupersededFields } from "@/types/api.generated";
import type { Mutation } from "@/types/mutations";

// A whole week of hours with its two other settings.
const MAX_SHOWN_COUNT = 9;

interface SupersededValuesProps {
  mutation: Mutation;
  supersededFields: SupersededFields[];
  /** The barn revision at which the server compared the values. */
  revision: number;
}

/** Shows each value of `mutation` beside the later one that was kept, and can send it again. */
export function SupersededValues({
  mutation,
  supersededFields,
  revision,
}: SupersededValuesProps): ReactNode {
  const session = useProfileSession();
  const baseRevision = useProfileState(({ deviceProfile }) => deviceProfile.revision ?? 0);
  const isPulled = baseRevision >= revision;
  const hiddenCount = supersededFields.length - MAX_SHOWN_COUNT;
  const discardMutation = (): Promise<void> => session.discardMutations([mutation.id]);
  const { saveDrafts, reviewSheet } = useReviewedSave(discardMutation);
  const reapplication = useAction(async () => {
    const draft = { ...selectSupersededFields(mutation, supersededFields), baseRevision };
    if (listScheduleIds(draft).length === 0) return saveDrafts([draft]);
    // An edit of a booking or class displaces no other: the server rejects it instead.
    await session.enqueueMutations(draft);
    await discardMutation();
  });
  return (
    <>
      {supersededFields.slice(0, MAX_SHOWN_COUNT).map((unit, index) => (
        <ValueComparison key={index} mutation={mutation} unit={unit} isPulled={isPulled} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary">And {formatCount(hiddenCount, "more change")}.</Text>
      )}
      <ErrorBanner message={reapplication.errorMessage} />
      <Button
        label="Use mine"
        variant="tinted"
        isDisabled={!isPulled}
        isPending={reapplication.isPending}
        onPress={reapplication.run}
      />
      {reviewSheet}
    </>
  );
}

interface ValueComparisonProps {
  mutation: Mutation;
  unit: SupersededFields;
  /** False until this phone holds the value that was kept. */
  isPulled: boolean;
}

function ValueComparison({ mutation, unit, isPulled }: ValueComparisonProps): ReactNode {
  const { recordId, changedBy, fields } = unit;
  const { profileId } = useProfileSession();
  const records = useRecords();
  const { booking } = useBooking(recordId);
  const keptValues = booking ?? findRecord(records, recordId) ?? {};
  const ownValues = {
    ...keptValues,
    horseName: null,
    ...findDraftValues(records, mutation, recordId),
  };
  const { date } = keptValues;
  const authorName =
    changedBy === profileId
      ? "From another phone"
      : changedBy && getProfileName(records, changedBy);
  return (
    <Box gap="xs">
      <Text role="heading" variant="strong">
        {joinDetails(
          formatUnitLabel(unit),
          typeof date === "string" && !fields.includes("date") && formatDate(date, "short"),
        )}
      </Text>
      <ValueTile label="Yours" value={formatUnitValue(records, unit, ownValues)} color="primary" />
      <ValueTile
        label={joinDetails("Kept", authorName)}
        value={isPulled ? formatUnitValue(records, unit, keptValues) : "Not on this phone yet"}
        color="secondaryText"
      />
    </Box>
  );
}

interface ValueTileProps {
  label: string;
  value: string;
  color: ColorName;
}

function ValueTile({ label, value, color }: ValueTileProps): ReactNode {
  return (
    <Box
      accessible
      aria-label={`${label}: ${value}`}
      borderWidth={1.5}
      borderColor="border"
      borderRadius="card"
      paddingHorizontal="m"
      paddingVertical="s"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Box>
  );
}
