import { sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";

import { dialer } from "@/services/device/dialer";
import { buildCodedError } from "@/testing/coded-error";

jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));

const OFFICE_NUMBER = { number: "+18455550142", extension: "12" };

test("dials the extension after a pause", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  expect(await dialer.startCall(OFFICE_NUMBER)).toBe(true);
  expect(openUrl).toHaveBeenCalledWith("tel:+18455550142,12");
});

test("resolves to false on a device that cannot call", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL"));

  expect(await dialer.startCall(OFFICE_NUMBER)).toBe(false);
});

test("addresses a text without the extension", async () => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: "sent" });

  await dialer.composeText(OFFICE_NUMBER, "Running late");

  expect(sendSMSAsync).toHaveBeenCalledWith("+18455550142", "Running late");
});

test.each(["sent", "cancelled", "unknown"] as const)(
  "a text with the result %s is no failure",
  async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });

    expect(await dialer.composeText(OFFICE_NUMBER, "")).toBe(true);
  },
);

test.each(["ERR_SMS_UNAVAILABLE", "ERR_SMS_SENDING"])(
  "a text that fails with %s resolves to false",
  async (code) => {
    jest.mocked(sendSMSAsync).mockRejectedValue(buildCodedError(code));

    expect(await dialer.composeText(OFFICE_NUMBER, "")).toBe(false);
  },
);

test("keeps the subject and body of an email as text", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await dialer.composeEmail({ recipient: "a@example.com", subject: "A&cc=b", body: "1 +\n2" });

  expect(openUrl).toHaveBeenCalledWith("mailto:a@example.com?subject=A%26cc%3Db&body=1%20%2B%0A2");
});

test("resolves to false on a device without a mail app", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL"));

  const email = { recipient: "a@example.com", subject: "", body: "" };
  expect(await dialer.composeEmail(email)).toBe(false);
});
