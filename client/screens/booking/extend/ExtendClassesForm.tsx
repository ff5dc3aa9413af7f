import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/Avatar";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { SeatWarnings } from "@/components/booking/SeatWarnings";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import {
  buildExtensionPayload,
  getDefaultUntilDate,
  getExtensionBounds,
  listNextClasses,
  listNextSeats,
  listRegularSeats,
} from "@/lib/booking-forms/extension";
import type { BookingContext } from "@/lib/booking-forms/form";
import type { Series } from "@/lib/booking-forms/series-pattern";
import { buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { toggleItem } from "@/lib/collections";
import { describeRiderHorse } from "@/lib/format/bookings";
import { formatClassCount } from "@/lib/format/item-counts";
import { planSeats } from "@/lib/group-classes/seats";
import { getProfileName } from "@/lib/selectors";
import { planEntries } from "@/lib/series";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import type { GroupClassRecord } from "@/services/api/types.generated";
import { generateId } from "@/services/ids";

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
  const seatPlan = planSeats(
    regularSeats
      .filter(({ clientProfileId }) => !excludedRiderIds.includes(clientProfileId))
      .flatMap((seat) => listNextSeats(records, seat, classPlan.accepted)),
    classPlan.context,
  );

  const extend = useAction(async () => {
    await session.enqueueMutations({
      type: "createGroupClasses",
      payload: buildExtensionPayload(classPlan.accepted, seatPlan.accepted, generateId),
    });
    navigation.goBack();
  });

  const footer = (
    <BookingFooter
      label={`Add ${formatClassCount(classPlan.accepted.length)}`}
      status={extend}
      missingStep={classPlan.accepted.length === 0 ? "Pick a later date" : undefined}
      onPress={extend.run}
    />
  );
  return (
    <Screen title="Add more weeks" subtitle={series.last.title} footer={footer}>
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
                description={describeRiderHorse(horseName)}
                leading={<Avatar name={getProfileName(records, clientProfileId)} size={38} />}
                isSelected={!excludedRiderIds.includes(clientProfileId)}
                onPress={() => setExcludedRiderIds(toggleItem(excludedRiderIds, clientProfileId))}
              />
            ))}
          </RowGroup>
          {regularSeats.map((seat) => (
            <SeatWarnings key={seat.clientProfileId} rider={seat} plan={seatPlan} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
