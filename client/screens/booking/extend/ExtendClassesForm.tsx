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
import { planEntries } from "@/lib/bookings/series";
import { toggleItem } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { planSeats } from "@/lib/group-classes/seats";
import {
  buildExtensionPayload,
  getDefaultUntilDate,
  getExtensionBounds,
  listNextClasses,
  listNextSeats,
  listRegularSeats,
} from "@/screens/booking/extend/extension";
import { ExtensionPreview } from "@/screens/booking/extend/ExtensionPreview";
import type { Series } from "@/screens/booking/extend/series-pattern";
import { generateId } from "@/services/ids";
import type { GroupClassRecord } from "@/types/api.generated";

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
