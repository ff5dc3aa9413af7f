import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/Avatar";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import {
  getDefaultUntilDate,
  getExtensionBounds,
  listNextClasses,
  listNextSeats,
  listRegularSeats,
  type Series,
} from "@/lib/booking-forms/extension";
import type { BookingContext } from "@/lib/booking-forms/form";
import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { formatCount } from "@/lib/format/text";
import { getProfileName } from "@/lib/selectors";
import { planBookings, planEntries } from "@/lib/series";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import type {
  CreateGroupClassesPayload,
  GroupClassRecord,
  NewBooking,
  NewGroupClass,
} from "@/services/api/types.generated";
import { generateId } from "@/services/ids";

/** Replaces the drafts' placeholder ids, keeping each seat with its class. */
function buildPayload(
  groupClasses: NewGroupClass[],
  seats: NewBooking[],
): CreateGroupClassesPayload {
  const drafts = groupClasses.map((draft) => ({ draft, id: generateId() }));
  return {
    groupClasses: drafts.map(({ draft, id }) => ({ ...draft, id })),
    seats: drafts.flatMap(({ draft, id }) =>
      seats
        .filter(({ groupClassId }) => groupClassId === draft.id)
        .map((seat) => ({ ...seat, id: generateId(), groupClassId: id })),
    ),
  };
}

interface ExtendClassesFormProps {
  series: Series<GroupClassRecord>;
  context: BookingContext;
}

/** Extends a series of classes together with their regular riders and those riders' horses. */
export function ExtendClassesForm({ series, context }: ExtendClassesFormProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const { records } = context;
  const bounds = getExtensionBounds(series, context);
  const [untilDate, setUntilDate] = useState(getDefaultUntilDate(bounds));
  const [excludedRiderIds, setExcludedRiderIds] = useState<string[]>([]);

  const regularSeats = listRegularSeats(records, series);
  const classPlan = planEntries(
    listNextClasses(context, series, untilDate),
    buildGroupClassEntry,
    context,
  );
  const seatPlan = planBookings(
    regularSeats
      .filter(({ clientProfileId }) => !excludedRiderIds.includes(clientProfileId))
      .flatMap((seat) => listNextSeats(records, seat, classPlan.accepted)),
    classPlan.context,
  );

  const extend = useAction(async () => {
    await session.enqueueMutations({
      type: "createGroupClasses",
      payload: buildPayload(classPlan.accepted, seatPlan.accepted),
    });
    navigation.goBack();
  });

  function toggleRider(riderId: string): void {
    setExcludedRiderIds(
      excludedRiderIds.includes(riderId)
        ? excludedRiderIds.filter((id) => id !== riderId)
        : [...excludedRiderIds, riderId],
    );
  }

  const footer = (
    <BookingFooter
      label={`Add ${formatCount(classPlan.accepted.length, "class", "classes")}`}
      status={extend}
      missingStep={classPlan.accepted.length === 0 ? "Pick a later date" : undefined}
      onPress={extend.run}
    />
  );
  return (
    <Screen title="Extend" subtitle={series.last.title} footer={footer}>
      <ExtensionPreview
        series={series}
        plan={classPlan}
        tone="class"
        untilDate={untilDate}
        bounds={bounds}
        onChangeUntilDate={setUntilDate}
      />
      {regularSeats.length > 0 && (
        <Section title="Regular riders">
          <RowGroup>
            {regularSeats.map(({ clientProfileId, horseName }) => (
              <ChoiceRow
                key={clientProfileId}
                role="checkbox"
                label={getProfileName(records, clientProfileId)}
                description={horseName ? `On ${horseName}` : "No horse yet"}
                leading={<Avatar name={getProfileName(records, clientProfileId)} size={38} />}
                isSelected={!excludedRiderIds.includes(clientProfileId)}
                onPress={() => toggleRider(clientProfileId)}
              />
            ))}
          </RowGroup>
          {regularSeats.map(({ clientProfileId }) => (
            <SkippedDates
              key={clientProfileId}
              title={`${getProfileName(records, clientProfileId)} will miss`}
              skipped={seatPlan.skipped.filter((seat) => seat.clientProfileId === clientProfileId)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
