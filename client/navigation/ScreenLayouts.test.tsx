import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Runtime } from "@/services/runtime";
import { buildBooking } from "@/testing/builders";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const HIDDEN = { includeHiddenElements: true };

function bookLesson(runtime: Runtime) {
  return act(async () => runtime.findSession("emma")?.confirmBookings([buildBooking()]));
}

describe.each([
  {
    cover: "another tab",
    hideHome: () => pressControl("tab", "Network"),
    showHome: () => pressControl("tab", "Home"),
  },
  { cover: "a screen", hideHome: () => pressButton("Menu"), showHome: () => pressButton("Back") },
])("Home behind $cover", ({ hideHome, showHome }) => {
  test("does not render a change", async () => {
    const { runtime } = await renderApp({ profileId: "emma" });
    await hideHome();

    await bookLesson(runtime);

    expect(screen.getByText("No bookings yet", HIDDEN)).toBeOnTheScreen();
  });

  test("shows the change on return", async () => {
    const { runtime } = await renderApp({ profileId: "emma" });
    await hideHome();
    await bookLesson(runtime);

    await showHome();

    expect(screen.getByRole("button", { name: /Next ride/ })).toBeVisible();
  });

  test("shows the current date on return", async () => {
    jest.setSystemTime(Date.parse("2027-01-11T23:59:30-05:00"));
    await renderApp({ profileId: "owner" });
    await hideHome();
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await showHome();

    expect(screen.getByText("Barn · Tue, Jan 12")).toBeVisible();
  });
});

test("renders the change as soon as the back gesture starts to uncover Home", async () => {
  const { runtime } = await renderApp({ profileId: "emma" });
  await pressButton("Menu");
  await bookLesson(runtime);

  fireEvent(screen.getByText("No bookings yet", HIDDEN), "willAppear");

  expect(screen.getByText(/^Next ride/, HIDDEN)).toBeOnTheScreen();
});
