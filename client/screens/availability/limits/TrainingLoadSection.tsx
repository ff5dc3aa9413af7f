import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Section } from "@/components/lists/Section";
import { useBarnTime } from "@/hooks/useClock";
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { getTrainingLoad, type TrainingLoad } from "@/lib/bookings/training-load";
import { listDates } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { formatCount } from "@/lib/core/text";
import { formatDate } from "@/services/locale";

const DAY_COUNT = 7;
const BAR_HEIGHT = 56;
const MAX_FONT_SCALE = 1.3;

interface TrainingLoadSectionProps {
  records: BarnRecords;
  trainerProfileId: string;
}

/** Charts the horses booked against the limit for each of the next days. */
export function TrainingLoadSection({
  records,
  trainerProfileId,
}: TrainingLoadSectionProps): ReactNode {
  const today = useBarnTime().date;
  const schedule = buildSchedule(records);
  return (
    <Section title={`Booked in the next ${DAY_COUNT} days`}>
      <Card flexDirection="row" paddingHorizontal="s">
        {listDates(today, DAY_COUNT).map((date) => (
          <LoadBar key={date} date={date} {...getTrainingLoad(schedule, trainerProfileId, date)} />
        ))}
      </Card>
    </Section>
  );
}

function LoadBar({ date, horseCount, limit }: TrainingLoad & { date: string }): ReactNode {
  const isOverLimit = horseCount > limit;
  return (
    <Box
      accessible
      role="img"
      aria-label={`${formatDate(date, "long")}: ${horseCount} of ${formatCount(limit, "horse")}`}
      flex={1}
      alignItems="center"
      gap="xs"
    >
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, "weekday")}
      </Text>
      <Box
        width={20}
        height={BAR_HEIGHT}
        justifyContent="flex-end"
        overflow="hidden"
        borderRadius="round"
        backgroundColor={limit === 0 ? "neutralTint" : "trainingTint"}
      >
        <Box
          height={(BAR_HEIGHT * horseCount) / Math.max(limit, horseCount, 1)}
          backgroundColor={isOverLimit ? "danger" : "training"}
        />
      </Box>
      <Text
        variant="caption"
        color={isOverLimit ? "danger" : "text"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {limit === 0 && horseCount === 0 ? "Off" : `${horseCount}/${limit}`}
      </Text>
    </Box>
  );
}
