import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { RidersToCallSection } from "@/components/contacts/RidersToCall";
import { StaffContactRows } from "@/components/contacts/StaffContactRows";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { StatusChip } from "@/components/messages/StatusChip";
import { ProblemBanners } from "@/components/schedule/ProblemBanners";
import { StatusBanners } from "@/components/status/StatusBanners";
import { TimeZoneNote } from "@/components/status/TimeZoneNote";
import { useRiderName } from "@/hooks/accounts/useRiderName";
import { useIsUnsent } from "@/hooks/useProfileSession";
import { AUDIENCE_LABELS, formatMinLevel } from "@/lib/bookings/level-descriptions";
import { findLocationName, isOffSite } from "@/lib/bookings/location";
import { describeMove } from "@/lib/bookings/series/series-descriptions";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { getFirstName, joinDetails } from "@/lib/core/text";
import { getClassStatus } from "@/lib/group-classes/roster";
import { describeClassRepeat } from "@/screens/classes/detail/descriptions";
import type { GroupClassProps } from "@/screens/classes/props";
import { dateFormatter, formatInterval, formatRelativeDate } from "@/services/locale";

/** The header of a small phone truncates a longer title, so the body repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 18;

interface ClassFrameProps extends GroupClassProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** The header, banners and summary that every view of a class starts with. */
export function ClassFrame({
  groupClass,
  context: { records, now },
  children,
  footer,
}: ClassFrameProps): ReactNode {
  const riderName = useRiderName();
  const isUnsent = useIsUnsent(groupClass.id);
  const { audience } = groupClass;
  const minLevel = findById(records.levels, groupClass.minLevelId);
  const trainerName = getProfileName(records, groupClass.trainerProfileId);

  return (
    <Screen
      title={groupClass.title}
      subtitle={joinDetails(
        riderName && getFirstName(riderName),
        `${formatRelativeDate(groupClass.date, now.date)}, ${formatInterval(groupClass)}`,
      )}
      footer={footer}
    >
      <StatusBanners hasOwnCallList />
      {groupClass.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="section">{groupClass.title}</Text>
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={trainerName} size={38} />}
          title={trainerName}
          subtitle={joinDetails(
            isOffSite(records, groupClass) && "Off-site",
            findLocationName(records, groupClass) ?? "At the barn",
            describeMove(groupClass, dateFormatter) ?? describeClassRepeat(records, groupClass),
          )}
          trailing={<StatusChip {...getClassStatus(groupClass, isUnsent, now)} />}
        />
        {(minLevel !== undefined || audience !== "trainerClients") && (
          <ListRow
            leading={<IconTile icon="podium-outline" tone="class" />}
            title={minLevel ? formatMinLevel(minLevel) : AUDIENCE_LABELS[audience]}
            subtitle={minLevel ? AUDIENCE_LABELS[audience] : "Who can sign up"}
          />
        )}
      </RowGroup>
      <ProblemBanners occurrence={groupClass} />
      <TimeZoneNote />
      <RidersToCallSection occurrenceId={groupClass.id} />
      {children}
      <StaffContactRows trainerProfileId={groupClass.trainerProfileId} />
    </Screen>
  );
}
