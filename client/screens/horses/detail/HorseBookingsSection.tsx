import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { Section } from "@/components/lists/Section";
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
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const rows = insertDateHeadings(bookings.slice(0, visibleCount), ({ date }) =>
    getMonthStart(date),
  );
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
      {bookings.length > visibleCount && (
        <Button
          label={`Show more (${bookings.length - visibleCount} left)`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
