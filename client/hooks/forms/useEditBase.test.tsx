// Every form that edits a record, while another phone changes a different field of that record.
import { act } from "@testing-library/react-native";

import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import {
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildPullResponse,
  buildRecords,
} from "@/testing/builders";
import { FRIDAY, WEDNESDAY } from "@/testing/dates";
import { fillField, pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { MutationDraft } from "@/types/mutations";
import type { StackRoute } from "@/types/routes";

interface StaleFormCase {
  route: StackRoute;
  otherEdit: MutationDraft;
  editForm: () => Promise<void>;
  expectedPayload: object;
}

const REST_PERIOD = { horseId: "juniper", startDate: FRIDAY, endDate: FRIDAY, reason: "" };
const RECORDS = buildRecords({
  horses: [buildHorse({ id: "juniper" })],
  horseRestPeriods: [{ ...buildMetadata(), ...REST_PERIOD, id: "rest" }],
  groupClasses: [buildGroupClass({ id: "class", date: FRIDAY })],
});

test.each<StaleFormCase>([
  {
    route: { name: "EditHorse", params: { horseId: "juniper" } },
    otherEdit: { type: "saveHorse", payload: { id: "juniper", notes: "Allergic to penicillin" } },
    editForm: () => fillField("Name", "June"),
    expectedPayload: { id: "juniper", name: "June" },
  },
  {
    route: { name: "EditRestPeriod", params: { horseId: "juniper", restPeriodId: "rest" } },
    otherEdit: { type: "saveHorseRestPeriod", payload: { id: "rest", startDate: WEDNESDAY } },
    editForm: () => fillField("Reason (optional)", "Lost a shoe"),
    expectedPayload: { id: "rest", reason: "Lost a shoe" },
  },
  {
    route: { name: "EditGroupClass", params: { groupClassId: "class" } },
    otherEdit: {
      type: "updateGroupClasses",
      payload: { groupClasses: [{ id: "class", start: "14:00", end: "15:00" }] },
    },
    editForm: () => pressButton(/^Increase/),
    expectedPayload: { groupClasses: [{ id: "class", capacity: 5 }] },
  },
  {
    route: { name: "LessonHours", params: undefined },
    otherEdit: {
      type: "saveTrainerHours",
      payload: { trainerProfileId: "sarah", weekdays: [6], weekly: [] },
    },
    editForm: () => pickOption(/Lesson length/, /^45/),
    expectedPayload: { trainerProfileId: "sarah", slotMinutes: 45 },
  },
  {
    route: { name: "EditVenue", params: { venueId: "arena" } },
    otherEdit: { type: "saveVenue", payload: { id: "arena", capacity: 9 } },
    editForm: () => fillField("Name", "Indoor"),
    expectedPayload: { id: "arena", name: "Indoor" },
  },
  {
    route: { name: "EditProfile", params: { profileId: "sarah" } },
    otherEdit: { type: "saveProfile", payload: { id: "sarah", offersTraining: false } },
    editForm: () => fillField("Name", "Sarah Lee"),
    expectedPayload: { id: "sarah", displayName: "Sarah Lee" },
  },
  {
    route: { name: "EditListing", params: undefined },
    otherEdit: { type: "saveBarn", payload: { description: "Two rings" } },
    editForm: () => fillField("Website (optional)", "maple.example.com"),
    expectedPayload: { websiteUrl: "https://maple.example.com" },
  },
])(
  "$route.name sends only its own change, with the revision at which it opened",
  async ({ route, otherEdit, editForm, expectedPayload }) => {
    const { runtime } = await renderApp({ profileId: "owner", records: RECORDS, route });
    const session = runtime.findSession("owner");
    const changes = buildPullResponse({ ...previewDrafts(RECORDS, [otherEdit]), revision: 2 });
    await act(async () => session?.replica.applyPull(changes));

    await editForm();
    await pressButton(/^Save/);

    const queue = session?.store.getState().queue ?? [];
    expect(queue.map(({ mutation }) => [mutation.payload, mutation.baseRevision])).toEqual([
      [expectedPayload, 1],
    ]);
  },
);
