import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { buildRecords } from "@/testing/builders";
import { createFakePhone, type FakePhone } from "@/testing/fake-phone";
import { fillField, pressButton } from "@/testing/form-actions";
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

  test("does not open the database a second time on a retry of a render error", async () => {
    const phone = await createFakePhone();
    const services = { ...phone.services, openDatabase: jest.fn(phone.services.openDatabase) };
    render(
      <App services={services}>
        <FailingComponent />
      </App>,
    );

    await pressButton("Try again");

    expect(services.openDatabase).toHaveBeenCalledTimes(1);
  });

  test("starts on a retry if the database did not open", async () => {
    const { services } = await renderApp({ profileId: "emma" });
    screen.unmount();
    const openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(error);
    render(<App services={{ ...services, openDatabase }} />);

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Menu" })).toBeVisible();
  });
});

describe("a tapped message", () => {
  async function renderEditedForm() {
    const { services } = await renderApp({
      profileId: "emma",
      otherProfiles: [{ profileId: "sarah", records: buildRecords() }],
      route: { name: "EditHorse", params: {} },
    });
    await fillField("Name", "Juniper");
    return services;
  }

  function tapMessage({ push }: FakePhone["services"], profileId: string) {
    const [listener] = push.onMessage.mock.lastCall;
    const subject = { profileId, subjectType: "subscription", subjectId: profileId };
    return act(async () => listener({ subject }));
  }

  test("opens its subject under its profile", async () => {
    const services = await renderEditedForm();

    await tapMessage(services, "sarah");

    expect(screen.getByRole("heading", { name: "Subscription" })).toBeVisible();
    expect(screen.getByText("Sarah Cole")).toBeVisible();
  });

  test("keeps an edited form of the active profile underneath", async () => {
    const services = await renderEditedForm();

    await tapMessage(services, "emma");
    await pressButton("Back");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Juniper");
  });

  test("does not switch profile if the user keeps editing", async () => {
    const services = await renderEditedForm();
    services.confirmAction.mockResolvedValue(false);

    await tapMessage(services, "sarah");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Juniper");
  });
});
