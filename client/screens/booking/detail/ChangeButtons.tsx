import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { CancellationSheet } from "@/components/booking/CancellationSheet";
import { Button } from "@/components/buttons/Button";
import type { BookingRecord } from "@/types/api.generated";

interface ChangeButtonsProps {
  booking: BookingRecord;
  canMove: boolean;
}

export function ChangeButtons({ booking, canMove }: ChangeButtonsProps): ReactNode {
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        {canMove && (
          <Box flexGrow={1}>
            <Button
              label="Move"
              icon="swap-horizontal"
              variant="tinted"
              onPress={() => navigation.navigate("MoveBooking", { bookingId: booking.id })}
            />
          </Box>
        )}
        <Box flexGrow={1}>
          <Button label="Cancel booking" variant="danger" onPress={() => setIsCancelling(true)} />
        </Box>
      </Box>
      {isCancelling && (
        <CancellationSheet occurrence={booking} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
