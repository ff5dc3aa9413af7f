import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { formatCount } from "@/lib/core/text";
import type { LostChangeCounts } from "@/lib/sync/lost-changes";

export function LostChangeSummary({ unsavedCount, unconfirmedCount }: LostChangeCounts): ReactNode {
  return (
    <>
      {unsavedCount > 0 && (
        <Text variant="label" color="warning">
          Not saved: {formatCount(unsavedCount, "change")} made on this phone.
        </Text>
      )}
      {unconfirmedCount > 0 && (
        <Text variant="label" color="warning">
          Not confirmed: {formatCount(unconfirmedCount, "change")}. Ask the barn what went through.
        </Text>
      )}
    </>
  );
}
