import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { renderTab } from "@/testing/booking-screens";
import { buildBarn, buildHorse, buildProfile } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import type { ProfileRecord } from "@/types/api.generated";

function replaceTrainer(overrides: Partial<ProfileRecord>) {
  return { profiles: [buildProfile({ id: "sarah", role: "trainer", ...overrides })] };
}

const horses = [buildHorse()];

test.each<[string, string, string, string, Partial<BarnRecords>]>([
  ["Lesson", "emma", "No trainer yet", "Open Network", { assignments: [] }],
  [
    "Lesson",
    "emma",
    "Your trainer isn’t taking bookings",
    "Open Network",
    replaceTrainer({ state: "expired" }),
  ],
  [
    "Lesson",
    "emma",
    "Your trainer doesn’t offer lessons",
    "Open Network",
    replaceTrainer({ offersLessons: false }),
  ],
  [
    "Lesson",
    "sarah",
    "You don’t offer lessons",
    "Edit profile",
    replaceTrainer({ offersLessons: false }),
  ],
  [
    "Lesson",
    "owner",
    "No trainer for lessons",
    "Open Network",
    replaceTrainer({ state: "removed" }),
  ],
  ["Lesson", "sarah", "No lesson hours yet", "Set lesson hours", { trainerHours: [] }],
  [
    "Lesson",
    "owner",
    "No clients yet",
    "Add a rider",
    { profiles: [buildProfile({ id: "emma", state: "removed" })] },
  ],
  [
    "Lesson",
    "emma",
    "Renew to book again",
    "See plans",
    { profiles: [buildProfile({ id: "emma", state: "expired" })] },
  ],
  [
    "Training",
    "emma",
    "Booking is on hold",
    "Open History",
    { barn: buildBarn({ state: "expired" }) },
  ],
  ["Training", "emma", "No horses yet", "Add a horse", {}],
  ["Training", "emma", "No trainer yet", "Open Network", { horses, assignments: [] }],
  ["Training", "sarah", "No horse limits yet", "Set horse limits", { horses, horseLimits: [] }],
])("%s tells %s “%s” and offers “%s”", async (tabName, profileId, title, actionLabel, records) => {
  await renderTab(tabName, profileId, records);

  expect(screen.getByRole("heading", { name: title })).toBeVisible();
  expect(screen.getByRole("button", { name: actionLabel })).toBeEnabled();
});

test("opens the tab that the next step names", async () => {
  await renderTab("Lesson", "emma", { assignments: [] });

  await pressButton("Open Network");

  expect(screen.getByRole("tab", { name: "Network" })).toBeSelected();
});
