import { screen } from "@testing-library/react-native";

import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone, submitEmail } from "@/testing/sign-up";

async function openEmailScreen() {
  const app = await renderApp({ profileId: null, phone: await createSignUpPhone() });
  await pressButton("I already have an account");
  return app;
}

test("requests a code for the trimmed email in lower case", async () => {
  const { server } = await openEmailScreen();

  await submitEmail(" Ann@Example.com ");

  expect(await screen.findByText("We sent a code to ann@example.com.")).toBeVisible();
  expect(server.listRequests("POST /auth/code")).toMatchObject([
    { body: { email: "ann@example.com" } },
  ]);
});

test("shows the server's field error under the field", async () => {
  const { server } = await openEmailScreen();
  server.setError("POST /auth/code", 422, {
    code: "validation_failed",
    fieldErrors: [{ field: "email", message: "no domain" }],
  });

  await submitEmail("ann@example");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ann@example");
});
