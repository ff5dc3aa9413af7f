import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { Screen } from "@/components/layout/Screen";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useRecords } from "@/hooks/useProfileSession";
import { listVenues } from "@/lib/core/selectors";
import { VenueCard } from "@/screens/availability/venues/VenueCard";
import type { ScreenProps } from "@/types/routes";

export function VenuesScreen({ navigation }: ScreenProps<"Venues">): ReactNode {
  const records = useRecords();
  const venues = listVenues(records);
  return (
    <Screen
      title="Venues"
      subtitle={records.barn.name}
      footer={
        <Button label="Add a venue" icon="add" onPress={() => navigation.navigate("EditVenue")} />
      }
    >
      <StatusBanners />
      {venues.map((venue) => (
        <VenueCard
          key={venue.id}
          venue={venue}
          onPress={() => navigation.navigate("EditVenue", { venueId: venue.id })}
        />
      ))}
      {venues.length === 0 && (
        <IllustratedMessage
          illustration={<EmptyArenaScene />}
          title="No venues yet"
          message="Add the arenas, rings and trails where lessons take place."
        />
      )}
    </Screen>
  );
}
