import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildBusyBooking,
  buildClosedDate,
  buildRestDay,
  buildTrainerHours,
} from "@/testing/booking-builders";
import { renderTab, setBookingConflict, submitBookings } from "@/testing/booking-screens";
import {
  buildBarn,
  buildBooking,
  buildHorse,
  buildProfile,
  buildPullResponse,
  buildVenue,
  buildWeekly,
} from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

const TAKEN_MESSAGE = "That time was just taken. Pick another.";

describe("a client", () => {
  test("books with the last category, the last venue and the only horse preselected", async () => {
    const app = await renderTab("Lesson", "emma", {
      barn: buildBarn({ categoryIds: ["jumping", "trail"] }),
      categories: [
        { id: "jumping", barnId: null, name: "Jumping" },
        { id: "trail", barnId: null, name: "Trail" },
      ],
      venues: [buildVenue({ id: "arena" }), buildVenue({ id: "ring", name: "Outdoor ring" })],
      horses: [buildHorse({ id: "juniper" })],
      bookings: [buildBooking({ date: "2027-01-05", categoryId: "trail", venueId: "ring" })],
    });

    await pressControl("radio", "4:00 PM");

    expect(await submitBookings(app)).toMatchObject([
      {
        trainerProfileId: "sarah",
        date: MONDAY,
        start: "16:00",
        end: "17:00",
        categoryId: "trail",
        venueId: "ring",
        horseId: "juniper",
        seriesId: null,
      },
    ]);
  });

  test("books without a horse while the only horse is resting", async () => {
    const app = await renderTab("Lesson", "emma", {
      horses: [buildHorse({ id: "juniper" })],
      horseRestPeriods: [buildRestDay("juniper", MONDAY)],
    });

    await pressControl("radio", "4:00 PM");

    expect(await submitBookings(app)).toMatchObject([{ horseId: null }]);
  });

  test("books off-site with trimmed text", async () => {
    const app = await renderTab("Lesson", "emma");

    await pressControl("radio", "4:00 PM");
    await pressButton(/Main arena/);
    await pressControl("radio", /Somewhere off-site/);
    fireEvent.changeText(screen.getByLabelText("Where off-site?"), " County show ");

    expect(await submitBookings(app)).toMatchObject([
      { venueId: null, offSiteText: "County show" },
    ]);
  });

  test("keeps the form when the server says that the time was just taken", async () => {
    const app = await renderTab("Lesson", "emma");
    await setBookingConflict(app, MONDAY, "trainer_busy");

    await pressControl("radio", "4:00 PM");
    fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Canter work");
    await pressButton("Book Mon, Jan 11 at 4:00 PM");

    expect(await screen.findByText(TAKEN_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Canter work");
  });

  test("is told when a sync shows that the selected time was taken", async () => {
    const { runtime } = await renderTab("Lesson", "emma");
    await pressControl("radio", "10:00 AM");

    const changes = buildPullResponse({
      revision: 2,
      busyBookings: [buildBusyBooking({ date: MONDAY })],
    });
    await act(async () => runtime.store.getState().activation?.session.replica.applyPull(changes));

    expect(screen.getByText(TAKEN_MESSAGE)).toBeVisible();
    expect(screen.getByRole("button", { name: /^Book Mon/ })).toBeDisabled();
  });

  async function repeatOverClosedDate() {
    const app = await renderTab("Lesson", "emma", {
      hoursExceptions: [buildClosedDate("2027-01-25")],
    });
    await pressControl("radio", "4:00 PM");
    await pressControl("switch", /Repeat/);
    return app;
  }

  test("is told which date a repeat skips", async () => {
    await repeatOverClosedDate();

    expect(screen.getByText("Jan 25: The barn is closed then.")).toBeVisible();
  });

  test("repeats a lesson as one series without the skipped date", async () => {
    const app = await repeatOverClosedDate();

    const bookings = await submitBookings(app);

    const seriesIds = bookings.map(({ seriesId }) => seriesId);
    expect(seriesIds).toHaveLength(11);
    expect([...new Set(seriesIds)]).toEqual([expect.any(String)]);
  });

  test("jumps from a full week to the next free day", async () => {
    await renderTab("Lesson", "emma", {
      trainerHours: [buildTrainerHours(buildWeekly([2], "10:00", "11:00"))],
      busyBookings: [buildBusyBooking({ date: TUESDAY })],
    });
    await pressButton("Previous week");

    await pressButton("Next free day: Tue, Jan 19");

    expect(screen.getByRole("radio", { name: "10:00 AM" })).toBeVisible();
  });

  test("is told that times are the barn’s in another time zone", async () => {
    await renderTab("Lesson", "emma", { barn: buildBarn({ timeZone: "America/Denver" }) });

    expect(screen.getByText(/^Times are the barn’s/)).toBeVisible();
  });
});

describe("staff", () => {
  async function enterOtherTime(time: string) {
    await pressButton("Other time");
    fireEvent.changeText(screen.getByLabelText("Time picker"), time);
  }

  test("book a rider at any start and length", async () => {
    const app = await renderTab("Lesson", "owner", { profiles: [buildProfile({ id: "leo" })] });

    await pressButton(/Rider/);
    await pressControl("radio", /Leo Grant/);
    await pressButton("Length: 60 min");
    await pressControl("radio", "25 min");
    await enterOtherTime("09:10");

    expect(await submitBookings(app)).toMatchObject([
      { clientProfileId: "leo", start: "09:10", end: "09:35" },
    ]);
  });

  test("start a new class at the selected time", async () => {
    await renderTab("Lesson", "sarah");
    await pressControl("radio", "2:00 PM");

    await pressButton("New class");

    expect(await screen.findByRole("button", { name: /Start/ })).toHaveTextContent(/2:00 PM/);
  });

  test("are warned before they book a time that has passed", async () => {
    await renderTab("Lesson", "sarah");

    await pressButton("Previous week");
    await pressControl("radio", "2:00 PM");

    expect(screen.getByText("That time has already passed.")).toBeVisible();
    expect(screen.getByRole("button", { name: /^Book Mon, Jan 4/ })).toBeEnabled();
  });

  test("are told why a time of their own cannot be booked", async () => {
    await renderTab("Lesson", "sarah");

    await enterOtherTime("21:00");

    expect(screen.getByText("The barn is closed then.")).toBeVisible();
  });

  async function openHorsePicker() {
    await renderTab("Lesson", "sarah", {
      horses: ["Biscuit", "Clover", "Pepper"].map((name) =>
        buildHorse({ id: name, name, ownerProfileId: "owner", maxLessonsPerDay: 1 }),
      ),
      horseRestPeriods: [buildRestDay("Clover", MONDAY)],
      bookings: [buildBooking({ date: "2027-01-05", horseId: "Pepper" })],
      busyBookings: [
        buildBusyBooking({ date: MONDAY, trainerProfileId: "tom", horseId: "Biscuit" }),
      ],
    });

    await pressButton(/No horse yet/);
  }

  test("see the rider’s last horse first", async () => {
    await openHorsePicker();

    expect(screen.getAllByRole("radio", { name: /that day/ })[0]).toHaveTextContent(
      /PepperRode last time/,
    );
  });

  test("see each horse’s rides on that day", async () => {
    await openHorsePicker();

    expect(screen.getByRole("radio", { name: /Biscuit/ })).toHaveTextContent(/1 of 1 ride/);
  });

  test.each([
    [/Biscuit/, /No rides left/],
    [/Clover/, /Resting/],
  ])("are told that %s is unavailable: %s", async (name, expectedReason) => {
    await openHorsePicker();

    expect(screen.getByRole("radio", { name, disabled: true })).toHaveTextContent(expectedReason);
  });
});

test("offers seven days from today on a Friday", async () => {
  jest.setSystemTime(Date.parse("2027-01-15T08:00:00-05:00"));

  await renderTab("Lesson", "emma");

  expect(screen.getByRole("radio", { name: /^Thursday, January 21/ })).toBeEnabled();
  expect(screen.queryByRole("radio", { name: /^Thursday, January 14/ })).toBeNull();
});
