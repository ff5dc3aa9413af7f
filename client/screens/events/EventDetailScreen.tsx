import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { DeleteButton } from "@/components/buttons/DeleteButton";
import { HorseAvatar } from "@/components/images/HorseAvatar";
import type { HeaderAction } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite, useWritePermission } from "@/hooks/usePermissions";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { hasEventEnded, listAttendees, listEventHorses } from "@/lib/events/events";
import { isBarnProfile, isStaff } from "@/lib/permissions";
import { AttendeeSection } from "@/screens/events/AttendeeSection";
import { EventSummary } from "@/screens/events/EventSummary";
import { MissingEventScreen } from "@/screens/events/MissingEventScreen";
import type { BarnEventRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

export function EventDetailScreen({ route }: ScreenProps<"EventDetail">): ReactNode {
  const event = findById(useRecords().barnEvents, route.params.barnEventId);
  return event ? <EventDetail event={event} /> : <MissingEventScreen />;
}

function EventDetail({ event }: { event: BarnEventRecord }): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  const { confirmAction } = useServices();
  const canEdit = useWritePermission(isStaff);
  const isSignUpOpen = useCanWrite() && event.hasSignUp && !hasEventEnded(event, now);
  const barnEventId = event.id;
  const horses = listEventHorses(records, event);
  const attendeeIds = listAttendees(records, event).map(({ id }) => id);
  const isGoing = attendeeIds.includes(viewer.id);

  const signUpToggle = useAction((profileId: string) =>
    session.enqueueMutations({
      type: "saveEventSignUp",
      payload: { barnEventId, profileId, isGoing: !attendeeIds.includes(profileId) },
    }),
  );
  const deletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${event.title}?`,
      message:
        "If it’s still to come, anyone who was told about it or signed up gets a message. Venue blocks and rest days stay.",
      confirmLabel: "Delete",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await session.enqueueMutations({ type: "deleteBarnEvent", payload: { barnEventId } });
    navigation.goBack();
  });

  const editAction: HeaderAction = {
    icon: "create-outline",
    label: "Edit event",
    onPress: () => navigation.navigate("EditEvent", { barnEventId }),
  };
  const signUpButton = (
    <Button
      label={isGoing ? "I’m not going after all" : "I’m going"}
      variant={isGoing ? "tinted" : undefined}
      isPending={signUpToggle.isPending}
      onPress={() => signUpToggle.run(viewer.id)}
    />
  );
  return (
    <Screen
      title="Event"
      subtitle={isStaff(viewer) ? `For ${event.audience}` : viewer.displayName}
      action={canEdit ? editAction : undefined}
      footer={isSignUpOpen && !isBarnProfile(viewer) ? signUpButton : undefined}
    >
      <StatusBanners />
      <ErrorBanner message={signUpToggle.errorMessage} />
      <EventSummary event={event} />
      {event.hasSignUp && isStaff(viewer) && (
        <AttendeeSection event={event} isEditable={isSignUpOpen} onToggle={signUpToggle.run} />
      )}
      {horses.length > 0 && (
        <Section title={isStaff(viewer) ? `Horses · ${horses.length}` : "Your horses"}>
          <RowGroup>
            {horses.map((horse) => (
              <ListRow
                key={horse.id}
                title={horse.name}
                leading={<HorseAvatar horse={horse} size={38} />}
                onPress={() => navigation.navigate("HorseDetail", { horseId: horse.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {event.hasSignUp && !isStaff(viewer) && (
        <IconNote
          icon="lock-closed-outline"
          text="Only the barn and its trainers see who’s going."
        />
      )}
      {canEdit && <DeleteButton label="Delete event" status={deletion} onPress={deletion.run} />}
    </Screen>
  );
}
