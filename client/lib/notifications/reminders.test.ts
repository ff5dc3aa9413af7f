import { listDates } from "@/lib/core/dates";
import { listReminders } from "@/lib/notifications/reminders";
import {
  buildBarn,
  buildBooking,
  buildGroupClass,
  buildProfile,
  buildRecords,
} from "@/testing/builders";
import { dateFormatter, MONDAY, NOW_MS, TUESDAY, WEDNESDAY } from "@/testing/dates";

const client = buildProfile({ id: "emma" });
const trainer = buildProfile({ id: "sarah", role: "trainer" });

test("names the lesson, its people and its venue", () => {
  const records = buildRecords({ bookings: [buildBooking({ id: "lesson", horseName: "Dot" })] });

  expect(listReminders([{ profile: client, records }], 120, NOW_MS, dateFormatter)).toMatchObject([
    {
      title: "Jumping · Today at 10:00\u00A0AM",
      body: "Emma Ward on Dot with Sarah Cole · Main arena · Maple Stables",
      subject: { profileId: "emma", subjectType: "booking", subjectId: "lesson" },
    },
  ]);
});

test("says tomorrow in a reminder that is due the day before", () => {
  const records = buildRecords({ bookings: [buildBooking({ date: WEDNESDAY })] });

  const [reminder] = listReminders([{ profile: client, records }], 1440, NOW_MS, dateFormatter);

  expect(reminder?.title).toBe("Jumping · Tomorrow at 10:00\u00A0AM");
});

test.each([
  ["America/New_York", "2027-03-13", "2027-03-13T13:00:00Z"],
  ["America/New_York", "2027-03-14", "2027-03-14T12:00:00Z"],
  ["Pacific/Auckland", "2027-03-14", "2027-03-13T19:00:00Z"],
])("is due two hours before 10:00 in %s on %s", (timeZone, date, expectedInstant) => {
  const records = buildRecords({
    barn: buildBarn({ timeZone }),
    bookings: [buildBooking({ date })],
  });

  const [reminder] = listReminders([{ profile: client, records }], 120, NOW_MS, dateFormatter);

  expect(reminder?.triggerAtMs).toBe(Date.parse(expectedInstant));
});

test.each([
  ["a cancelled lesson", client, buildBooking({ state: "cancelled" })],
  ["a training day", client, buildBooking({ kind: "training", start: null, end: null })],
  ["a lesson that has started", client, buildBooking({ date: MONDAY, start: "06:00" })],
  ["a barn profile", buildProfile({ id: "owner", role: "barn" }), buildBooking()],
])("has no reminder for %s", (_, profile, booking) => {
  const records = buildRecords({ bookings: [booking] });

  expect(listReminders([{ profile, records }], 120, NOW_MS, dateFormatter)).toEqual([]);
});

test("keeps a due reminder until its lesson starts", () => {
  const records = buildRecords({ bookings: [buildBooking({ date: MONDAY })] });

  const [reminder] = listReminders([{ profile: client, records }], 240, NOW_MS, dateFormatter);

  expect(reminder?.triggerAtMs).toBeLessThan(NOW_MS);
});

test("reminds a trainer of a class once, not of each seat", () => {
  const records = buildRecords({
    groupClasses: [buildGroupClass({ id: "class" })],
    bookings: [buildBooking({ groupClassId: "class" }), buildBooking({ groupClassId: "class" })],
  });

  expect(listReminders([{ profile: trainer, records }], 120, NOW_MS, dateFormatter)).toMatchObject([
    { subject: { subjectType: "groupClass", subjectId: "class" } },
  ]);
});

test("keeps the nearest 60 reminders of all profiles", () => {
  const dates = listDates(TUESDAY, 70);
  const bookings = dates.map((date) => buildBooking({ id: date, date })).reverse();
  const records = buildRecords({ bookings });
  const profiles = [client, trainer].map((profile) => ({ profile, records }));

  const reminders = listReminders(profiles, 120, NOW_MS, dateFormatter);

  const expectedIds = dates.slice(0, 30).flatMap((date) => [date, date]);
  expect(reminders.map(({ subject }) => subject.subjectId)).toEqual(expectedIds);
});
