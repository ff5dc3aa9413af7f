import { act, screen } from "@testing-library/react-native";

import type { ConflictCode } from "@/lib/booking-rules/rules";
import type { BarnRecords } from "@/lib/core/records";
import { buildRecords } from "@/testing/builders";
import { buildClassRecords, buildClassSeries } from "@/testing/class-builders";
import { TUESDAY } from "@/testing/dates";
import type { FakePhone } from "@/testing/fake-phone";
import { ErrorReply } from "@/testing/fake-server";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { NewBooking } from "@/types/api.generated";

export async function renderTab(
  tabName: string,
  profileId: string,
  overrides: Partial<BarnRecords> = {},
) {
  const app = await renderApp({ profileId, records: buildRecords(overrides) });
  await pressControl("tab", tabName);
  return app;
}

/** Opens the class of `buildClassSeries` on TUESDAY. */
export function renderClassDetail(profileId: string, overrides: Partial<BarnRecords> = {}) {
  return renderApp({
    profileId,
    records: buildClassRecords({ groupClasses: buildClassSeries(), ...overrides }),
    route: { name: "GroupClassDetail", params: { groupClassId: TUESDAY } },
  });
}

/** Presses the Book button on an offline phone, and returns the bookings that it queued. */
export async function submitBookings({ listQueuedDrafts }: Awaited<ReturnType<typeof renderApp>>) {
  await pressButton(/^Book (\d|\w{3},)/);
  await screen.findByRole("heading", { name: "Not sent yet" });
  return listQueuedDrafts().flatMap(({ payload }) =>
    "bookings" in payload ? payload.bookings : [],
  );
}

/** Connects the phone to a server that refuses the booking on `conflictDate`. */
export async function setBookingConflict(
  { server, setOnline }: FakePhone,
  conflictDate: string,
  code: ConflictCode,
) {
  await act(async () => setOnline(true));
  server.setRoute("POST /bookings", ({ body }) => {
    const { id } = body.bookings.find(({ date }: NewBooking) => date === conflictDate);
    throw new ErrorReply(409, {
      code: "booking_conflict",
      message: code,
      conflicts: [{ bookingId: id, code }],
    });
  });
}
