import { act, render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/App";
import { buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { renderApp } from "@/testing/render-app";

describe("after an error", () => {
  const error = new Error("test failure");

  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  function FailingComponent(): never {
    throw error;
  }

  test("shows the error screen and reports a render error", async () => {
    const { services } = await createFakePhone();
    const onRenderError = jest.fn();

    render(
      <App services={services} onRenderError={onRenderError}>
        <FailingComponent />
      </App>,
    );

    expect(await screen.findByRole("heading", { name: "Something went wrong" })).toBeVisible();
    expect(onRenderError).toHaveBeenCalledWith(error);
  });

  test("starts on a retry if the database did not open", async () => {
    const { services } = await renderApp({ profileId: "emma" });
    screen.unmount();
    const openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(error);
    render(<App services={{ ...services, openDatabase }} />);

    await userEvent.press(await screen.findByRole("button", { name: "Try again" }));

    expect(await screen.findByRole("button", { name: "Menu" })).toBeVisible();
  });
});

test("opens the subject of a tapped message under its profile", async () => {
  const otherProfiles = [{ profileId: "sarah", records: buildRecords() }];
  const { services } = await renderApp({ profileId: "emma", otherProfiles });
  const [tapMessage] = services.push.onMessage.mock.lastCall;

  const subject = { profileId: "sarah", subjectType: "subscription", subjectId: "sarah" };
  await act(async () => tapMessage({ subject }));

  expect(screen.getByRole("heading", { name: "Subscription" })).toBeVisible();
  expect(screen.getByText("Sarah Cole")).toBeVisible();
});
