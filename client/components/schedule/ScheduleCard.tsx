import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { ProblemMark } from "@/components/schedule/ProblemMark";
import type { Tone } from "@/constants/theme";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import type { StatusLabel } from "@/lib/core/labels";
import { formatDate, formatTimeParts } from "@/services/locale";

/** The props that a list sets, whichever record the card shows. */
export interface ScheduleCardOptions {
  /** A list that spans days leads with the date, and a single day's list with the time. */
  lead: "date" | "time";
  footer?: ReactNode;
  onPress?: () => void;
}

interface ScheduleCardProps extends ScheduleCardOptions {
  date: string;
  /** Null for an entry that lasts all day. */
  start: string | null;
  tone: Tone;
  title: string;
  subtitle: string;
  status?: StatusLabel;
  problemDescriptions?: string[];
}

export function ScheduleCard({
  lead,
  date,
  start,
  tone,
  title,
  subtitle,
  status,
  problemDescriptions = [],
  footer,
  onPress,
}: ScheduleCardProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const statusChip = status && <StatusChip {...status} />;
  const chevron = onPress && <Icon name="chevron-forward" color="secondaryText" size={18} />;
  const content = (
    <>
      <Box {...ROW_LAYOUT}>
        {lead === "date" ? <DateColumn date={date} /> : <TimeColumn start={start} />}
        <Box flex={1}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {problemDescriptions.map((description) => (
            <ProblemMark key={description} description={description} />
          ))}
          {isNarrow && statusChip && (
            <Box alignItems="flex-start" marginTop="xs">
              {statusChip}
            </Box>
          )}
        </Box>
        {isNarrow ? chevron : (statusChip ?? chevron)}
      </Box>
      {footer}
    </>
  );
  return (
    <Card accent={tone} padding="none">
      {onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content}
    </Card>
  );
}

function DateColumn({ date }: Pick<ScheduleCardProps, "date">): ReactNode {
  return (
    <Box minWidth={32} alignItems="center">
      <Text variant="caption">{formatDate(date, "weekday")}</Text>
      <Text variant="section" fontSize={19}>
        {formatDate(date, "day")}
      </Text>
    </Box>
  );
}

function TimeColumn({ start }: Pick<ScheduleCardProps, "start">): ReactNode {
  const { digits, period } = start ? formatTimeParts(start) : { digits: "All", period: "day" };
  return (
    <Box minWidth={44}>
      <Text variant="strong">{digits}</Text>
      {period ? <Text variant="secondary">{period}</Text> : null}
    </Box>
  );
}
