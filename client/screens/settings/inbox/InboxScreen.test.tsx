import { screen } from "@testing-library/react-native";

import { buildRecords } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import { buildNotification } from "@/testing/notification-builders";
import { renderApp } from "@/testing/render-app";
import type { NotificationRecord } from "@/types/api.generated";

function renderInbox(...notifications: NotificationRecord[]) {
  const route = { name: "Inbox", params: undefined } as const;
  return renderApp({ profileId: "emma", route, records: buildRecords({ notifications }) });
}

test("says that an empty inbox has no messages", async () => {
  await renderInbox();

  expect(screen.getByRole("heading", { name: "No messages yet" })).toBeVisible();
});

test("groups messages by the barn’s day, newest first", async () => {
  const instants = ["2027-01-11T03:00:00Z", "2027-01-11T12:00:00Z", "2027-01-11T11:00:00Z"];

  await renderInbox(...instants.map((createdAt) => buildNotification({ createdAt })));

  const texts = screen
    .getAllByText(/^(Today|Yesterday|.* [AP]M)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(["Today", "7:00\u00A0AM", "6:00\u00A0AM", "Yesterday", "10:00\u00A0PM"]);
});

test("marks a new message as unread during the first visit", async () => {
  await renderInbox(buildNotification());

  expect(screen.getByRole("button", { name: /^Unread\. Free trial ends soon/ })).toBeVisible();
});

test("shows a message as read on the second visit", async () => {
  await renderInbox(buildNotification());

  await pressButton("Back");
  await pressButton("Inbox");

  expect(screen.getByLabelText(/^Free trial ends soon/)).toBeVisible();
});

test("shows a message whose type is unknown", async () => {
  await renderInbox(buildNotification(JSON.parse('{"type": "farrierVisit", "title": "Farrier"}')));

  expect(screen.getByText("Farrier")).toBeVisible();
});

test("opens the subject of a tapped message", async () => {
  await renderInbox(buildNotification());

  await pressButton(/Free trial ends soon/);

  expect(screen.getByRole("heading", { name: "Subscription" })).toBeVisible();
});

test("formats a message's dates and times on the phone", async () => {
  await renderInbox(
    buildNotification({
      bodyParts: [
        { type: "date", value: "2027-01-12" },
        { type: "text", value: " at " },
        { type: "time", value: "16:00" },
      ],
    }),
  );

  expect(screen.getByText("Tue, Jan 12 at 4:00 PM")).toBeVisible();
});
