import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { SearchField } from "@/components/forms/SearchField";
import { StallScene } from "@/components/illustrations/StallScene";
import { ScreenList } from "@/components/layout/ScreenList";
import { ListHeading } from "@/components/lists/ListHeading";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getDayLoad } from "@/lib/horses/workload";
import { listHorseRows } from "@/screens/horses/horse-list";
import { HorseCard } from "@/screens/horses/list/HorseCard";

export function HorseList({ header }: { header: ReactNode }): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const { schedule, now, isStaff } = useRuleContext();
  const [query, setQuery] = useState("");
  return (
    <ScreenList
      data={listHorseRows(records, viewer, query)}
      keyExtractor={({ id }) => id}
      getItemType={(row) => ("title" in row ? "heading" : "horse")}
      renderItem={({ item }) =>
        "title" in item ? (
          <ListHeading title={item.title} />
        ) : (
          <HorseCard horse={item} load={getDayLoad(schedule, item, now.date)} />
        )
      }
      ListHeaderComponent={
        <Box gap="m">
          {header}
          {/* Also rendered without the field, so that a gap follows the header's banners. */}
          <Box>
            {isStaff && (
              <SearchField
                placeholder="Search by horse or owner"
                query={query}
                onChangeQuery={setQuery}
              />
            )}
          </Box>
        </Box>
      }
      ListEmptyComponent={
        <Box paddingTop="l">
          <IllustratedMessage
            illustration={<StallScene />}
            title="No horses match"
            message="Check the spelling, or try the owner’s name."
          />
        </Box>
      }
    />
  );
}
