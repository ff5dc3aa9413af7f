import { act, screen } from "@testing-library/react-native";

import { buildBarn } from "@/testing/builders";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { createSignUpPhone } from "@/testing/sign-up";

function buildPage(name: string, nextCursor: string | null = null) {
  return { items: [buildBarn({ id: name, name })], nextCursor };
}

async function openJoinScreen() {
  const app = await renderApp({ profileId: null, phone: await createSignUpPhone() });
  await pressButton(/I ride or own a horse/);
  return app;
}

test("shows a skeleton until the first page arrives", async () => {
  const { server } = await openJoinScreen();
  server.setRoute(
    "GET /barns",
    () => new Promise((resolve) => setTimeout(resolve, 500, buildPage("Fox Hollow"))),
  );

  await pressButton(/Find a barn/);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  expect(await screen.findByRole("button", { name: /Fox Hollow/ })).toBeVisible();
});

test("loads the next page at the end of the list", async () => {
  const { server } = await openJoinScreen();
  server.setRoute("GET /barns", ({ params }) =>
    params.cursor === "next" ? buildPage("Willow Creek") : buildPage("Fox Hollow", "next"),
  );

  await pressButton(/Find a barn/);

  expect(await screen.findByRole("button", { name: /Willow Creek/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Fox Hollow/ })).toBeOnTheScreen();
});

test("says when no barn matches the text and the category", async () => {
  const { server } = await openJoinScreen();
  server.setRoute("GET /barns", ({ params }) =>
    params.q === "hudson" && params.category === "jumping"
      ? { items: [], nextCursor: null }
      : buildPage("Fox Hollow"),
  );
  await pressButton(/Find a barn/);

  await fillField("Name, location or category", " hudson ");
  await pressControl("radio", "Jumping");

  expect(await screen.findByRole("heading", { name: "No listed barns match" })).toBeVisible();
});

test("retries a search that failed", async () => {
  const { server, setOnline } = await openJoinScreen();
  server.setRoute("GET /barns", () => buildPage("Fox Hollow"));
  act(() => setOnline(false));
  await pressButton(/Find a barn/);
  await screen.findByText(/Can’t reach Tackboard/);
  act(() => setOnline(true));

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: /Fox Hollow/ })).toBeOnTheScreen();
});
