import { act, screen } from "@testing-library/react-native";

import { createRuntime } from "@/services/runtime";
import {
  buildBooking,
  buildGroupClass,
  buildProfile,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { buildContactDetails, buildReachability } from "@/testing/contact-builders";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { MutationDraft } from "@/types/mutations";
import type { StackRoute } from "@/types/routes";

const BANNER_TEXT = "1 rider gets no email about your change.";
const CANCELLATION: MutationDraft = { type: "cancelBookings", payload: { bookingIds: ["lesson"] } };

/** Emma gets no email and Leo does. Both have a seat in the class. */
async function renderBarn(route?: StackRoute) {
  const classTime = { start: "14:00", end: "15:00" };
  const records = buildRecords({
    profiles: [buildProfile({ id: "leo" })],
    groupClasses: [buildGroupClass({ ...classTime, id: "class" })],
    bookings: [
      buildBooking({ id: "lesson" }),
      buildBooking({ ...classTime, groupClassId: "class" }),
      buildBooking({
        ...classTime,
        groupClassId: "class",
        id: "leos-seat",
        clientProfileId: "leo",
      }),
    ],
    contactDetails: [buildContactDetails({ phone: "" })],
    emailReachability: [buildReachability("emma", false), buildReachability("leo", true)],
  });
  const app = await renderApp({ profileId: "sarah", records, route });
  const session = app.runtime.store.getState().activation?.session;
  if (!session) throw new Error("no profile is active");
  return { ...app, session };
}

test("after a cancellation, texts the emergency contact of a rider who has no number", async () => {
  const { services } = await renderBarn({ name: "BookingDetail", params: { bookingId: "lesson" } });
  await pressButton(/^Cancel/);
  await pressButton("Cancel this lesson");

  await pressButton("Text Emma Ward");

  expect(services.dialer.composeText).toHaveBeenCalledWith(
    { number: "8455550177" },
    expect.stringMatching(
      /^Maple Stables, for Emma Ward: Lesson on Tue, Jan 12 at 10:00\sAM is cancelled\.$/,
    ),
  );
});

test.each<[MutationDraft, string]>([
  [
    {
      type: "moveBookings",
      payload: { moves: [{ bookingId: "lesson", start: "11:00", end: "12:00" }] },
    },
    "Lesson on Tue, Jan 12 at 10:00 AM is now on Tue, Jan 12 at 11:00 AM.",
  ],
  [
    {
      type: "updateGroupClasses",
      payload: { groupClasses: [{ id: "class", venueId: null, offSiteText: "Fox Hollow" }] },
    },
    "Class spot on Tue, Jan 12 at 2:00 PM is now at Fox Hollow.",
  ],
  [
    {
      type: "cancelBookings",
      payload: { bookingIds: ["lesson"], groupClassIds: ["class"], reason: "Snow" },
    },
    "Lesson on Tue, Jan 12 at 10:00 AM is cancelled (Snow). This also affects 1 later booking.",
  ],
])("Home lists the unreachable rider after %j", async (draft, expectedSummary) => {
  const { session } = await renderBarn();
  await act(() => session.enqueueMutations(draft));
  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();

  await pressButton("Call or text");

  expect(screen.getByText(expectedSummary)).toBeVisible();
});

test.each<MutationDraft>([
  { type: "cancelBookings", payload: { bookingIds: ["leos-seat"] } },
  { type: "updateBookingNote", payload: { bookingId: "lesson", note: "Bring boots" } },
])("lists nobody after %j", async (draft) => {
  const { session } = await renderBarn();

  await act(() => session.enqueueMutations(draft));

  expect(screen.queryByText(/no email/)).toBeNull();
});

test("a class shows only the banner for a change to another booking", async () => {
  const { session } = await renderBarn({
    name: "GroupClassDetail",
    params: { groupClassId: "class" },
  });

  await act(() => session.enqueueMutations(CANCELLATION));

  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
  expect(screen.queryByText(/is cancelled/)).toBeNull();
});

test("lists nobody once the cancellation is discarded", async () => {
  const { session } = await renderBarn();

  await act(async () => session.discardMutations(await session.enqueueMutations(CANCELLATION)));

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("clears the list once staff have told them", async () => {
  const { session } = await renderBarn();
  await act(() => session.enqueueMutations(CANCELLATION));
  await pressButton("Call or text");

  await pressButton("I’ve told them");

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("keeps the list across a restart", async () => {
  const { session, services } = await renderBarn();
  await act(() => session.enqueueMutations(CANCELLATION));

  const { store } = await createRuntime(services);

  const state = store.getState().activation?.session.store.getState();
  expect(state?.deviceProfile.trackedBookings).toMatchObject([{ id: "lesson" }]);
});

test("a removed trainer's phone keeps no changed booking's time or address", async () => {
  const { session } = await renderBarn();
  await act(() => session.enqueueMutations(CANCELLATION));

  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "removed" })];
  await act(() =>
    session.replica.applyPull(buildPullResponse({ revision: 0, isSnapshot: true, profiles })),
  );

  expect(session.store.getState().deviceProfile.trackedBookings).toEqual([]);
});
