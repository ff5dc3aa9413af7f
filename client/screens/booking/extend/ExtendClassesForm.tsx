import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { SeatWarnings } from "@/components/booking/SeatWarnings";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { describeRiderHorse, formatClassCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { planEntries } from "@/lib/bookings/series/series";
import { toggleItem } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { planSeats } from "@/lib/group-classes/seats";
import {
  buildExtensionPayload,
  findExtensionBlocker,
  listNextClasses,
  listNextSeats,
  listRegularSeatSeries,
} from "@/screens/booking/extend/extension";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import { ExtensionUnavailable } from "@/screens/booking/extend/ExtensionUnavailable";
import { useExtensionForm } from "@/screens/booking/extend/useExtensionForm";
import { generateId } from "@/services/ids";
import type { SeriesRecord } from "@/types/api.generated";

interface ExtendClassesFormProps {
  series: SeriesRecord;
  context: BookingContext;
}

/** Extends a series of classes together with their regular riders and those riders' horses. */
export function ExtendClassesForm({ series, context }: ExtendClassesFormProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const { records } = context;
  const form = useExtensionForm(series, context);
  const [excludedRiderIds, setExcludedRiderIds] = useState<string[]>([]);

  const regularRiders = listRegularSeatSeries(records, series);
  const classPlan = planEntries(
    listNextClasses(form, context.now.date),
    buildGroupClassEntry,
    context,
  );
  const seatPlan = planSeats(
    regularRiders
      .filter(({ clientProfileId }) => !excludedRiderIds.includes(clientProfileId))
      .flatMap((rider) => listNextSeats(rider, classPlan.accepted, form.isOpenEnded)),
    classPlan.context,
  );

  const extend = useAction(async () => {
    await session.enqueueMutations({
      type: "createGroupClasses",
      payload: buildExtensionPayload(classPlan.accepted, seatPlan.accepted, generateId),
    });
    navigation.goBack();
  });

  const blocker = findExtensionBlocker(context, series);
  if (blocker && !extend.isPending) return <ExtensionUnavailable blocker={blocker} />;

  const footer = (
    <BookingFooter
      label={`Add ${formatClassCount(classPlan.accepted.length)}`}
      status={extend}
      missingStep={
        form.missingStep ?? (classPlan.accepted.length === 0 ? "Pick a later date" : undefined)
      }
      onPress={extend.run}
    />
  );
  return (
    <Screen title="Add more weeks" subtitle={series.title ?? undefined} footer={footer}>
      <ExtensionPreview form={form} plan={classPlan} />
      {regularRiders.length > 0 && (
        <Section title="Regular riders">
          <RowGroup>
            {regularRiders.map(({ clientProfileId, horseName }) => (
              <ChoiceRow
                key={clientProfileId}
                role="checkbox"
                label={getProfileName(records, clientProfileId)}
                description={describeRiderHorse(horseName)}
                leading={<Avatar name={getProfileName(records, clientProfileId)} size={38} />}
                isSelected={!excludedRiderIds.includes(clientProfileId)}
                onPress={() => setExcludedRiderIds(toggleItem(excludedRiderIds, clientProfileId))}
              />
            ))}
          </RowGroup>
          {regularRiders.map((rider) => (
            <SeatWarnings key={rider.id} rider={rider} plan={seatPlan} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
