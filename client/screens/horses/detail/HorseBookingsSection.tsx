import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Section } from "@/components/lists/Section";
import { usePagedItems } from "@/components/lists/usePagedItems";
import { NoteCard } from "@/components/messages/NoteCard";
import { BookingCard } from "@/components/schedule/BookingCard";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { insertDateHeadings } from "@/lib/bookings/agenda";
import { getMonthStart } from "@/lib/core/dates";
import { isTrainer } from "@/lib/permissions";
import { listHorseBookings } from "@/screens/horses/horse-bookings";
import { formatDate } from "@/services/locale";

const INITIAL_COUNT = 3;
const PAGE_SIZE = 10;

export function HorseBookingsSection({ horseId }: { horseId: string }): ReactNode {
  const navigation = useNavigation();
  const now = useBarnTime();
  const viewer = useProfile();
  const bookings = listHorseBookings(useRecords(), horseId, now);
  const { visibleItems, showMoreButton } = usePagedItems(bookings, PAGE_SIZE, INITIAL_COUNT);
  const rows = insertDateHeadings(visibleItems, ({ date }) => getMonthStart(date));
  return (
    <Section title={isTrainer(viewer) ? "Coming up with you" : "Coming up"}>
      {rows.map((row) =>
        row.type === "booking" ? (
          <BookingCard
            key={row.id}
            booking={row}
            lead="date"
            onPress={() => navigation.navigate("BookingDetail", { bookingId: row.id })}
          />
        ) : (
          row.date > now.date && (
            <Text key={row.id} role="heading" variant="label" color="secondaryText">
              {formatDate(row.date, "monthYear")}
            </Text>
          )
        ),
      )}
      {bookings.length === 0 && <NoteCard message="Nothing booked." />}
      {showMoreButton}
    </Section>
  );
}
