import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { ClientLimitNotice } from "@/components/booking/ClientLimitNotice";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { PendingBalance } from "@/components/credits/PendingBalance";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { Section } from "@/components/lists/Section";
import { IconNote } from "@/components/messages/IconNote";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useBookingForm } from "@/hooks/bookings/useBookingForm";
import { useLedgers } from "@/hooks/bookings/useLedgers";
import { getMonthRange } from "@/lib/bookings/history";
import { findLocationName } from "@/lib/bookings/location";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { listUnusedMakeUps } from "@/lib/credits/balances";
import { buildMakeUpOffer, planMakeUp } from "@/screens/booking/make-up/make-up-options";
import { formatDate, formatStart, formatTime } from "@/services/locale";

const TITLE = "Book a make-up";

export function BookMakeUpScreen(): ReactNode {
  const context = useBookingContext();
  const { records, viewer, now } = context;
  const query = useLedgers([viewer.id], getMonthRange(now.date));
  const { submit } = useBookingForm(undefined);
  const [selectedKey, setSelectedKey] = useState<string>();
  const ledger = query.ledgers?.get(viewer.id);
  if (!ledger) {
    return (
      <Screen title={TITLE}>
        <PendingBalance query={query} />
      </Screen>
    );
  }

  const lastMakeUp = listUnusedMakeUps(ledger, now.date)
    .filter(({ missedBooking }) => missedBooking.kind === "lesson")
    .at(-1);
  if (!lastMakeUp) {
    return (
      <UnavailableScreen
        screenTitle={TITLE}
        illustration={<RosetteScene />}
        title="No make-up left to book"
        message="Each one is booked, used or past its last day."
      />
    );
  }
  const deadline = formatDate(lastMakeUp.endDate, "monthDay");
  const { days, trainerProfileId, limitCodes } = buildMakeUpOffer(context, lastMakeUp.endDate);
  if (days.length === 0 && limitCodes.length === 0) {
    return (
      <UnavailableScreen
        screenTitle={TITLE}
        illustration={<EmptyArenaScene />}
        title={`Nothing to book by ${deadline}`}
        message={`Times open up when others cancel. Look again soon, or ask ${records.barn.name} to fit you in.`}
      />
    );
  }

  const selectedOption = days
    .flatMap(({ options }) => options)
    .find(({ key }) => key === selectedKey);
  const bookings = selectedOption ? planMakeUp(context, selectedOption) : [];
  const [booking] = bookings;
  const { venueId = null, offSiteText = null } = selectedOption?.groupClass ?? booking ?? {};
  const limitNotice =
    trainerProfileId && limitCodes.length > 0 ? (
      <Box gap="s" paddingTop="m">
        <ClientLimitNotice codes={limitCodes} trainerProfileId={trainerProfileId} />
        <StaffContactRows trainerProfileId={trainerProfileId} />
      </Box>
    ) : null;
  const footer = days.length > 0 && (
    <>
      {booking && (
        <IconNote
          icon="ribbon-outline"
          text={joinDetails(
            getProfileName(records, booking.trainerProfileId),
            findLocationName(records, { venueId, offSiteText }),
            findById(records.horses, booking.horseId)?.name,
          )}
        />
      )}
      <BookingFooter
        label={booking ? `Book ${formatStart(booking)}` : "Book"}
        missingStep={booking ? undefined : "Pick a time"}
        bookings={bookings}
        status={submit}
        onPress={() => submit.run(bookings)}
      />
    </>
  );
  return (
    <Screen title={TITLE} subtitle={`Ride by ${deadline}`} footer={footer} hasOwnScrolling>
      <ScreenList
        data={days}
        extraData={selectedKey}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={
          <Box gap="s">
            <StatusBanners />
            <TimeZoneNote />
          </Box>
        }
        ListFooterComponent={limitNotice}
        renderItem={({ item: { date, options } }) => (
          <Section title={formatDate(date, "long")}>
            <TileGrid role="radiogroup" label={formatDate(date, "long")} columnCount={3}>
              {options.map((option) => (
                <Tile
                  key={option.key}
                  role="radio"
                  caption={option.groupClass?.title ?? "Private"}
                  label={formatTime(option.start)}
                  accessibilityLabel={`${option.groupClass?.title ?? "Private lesson"}, ${formatStart(option)}`}
                  isSelected={option.key === selectedKey}
                  onPress={() => setSelectedKey(option.key)}
                />
              ))}
            </TileGrid>
          </Section>
        )}
      />
    </Screen>
  );
}
