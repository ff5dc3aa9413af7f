import { createUnavailableBilling } from "@/services/device/unavailable-billing";

test.each(["getStatus", "purchase", "restore"] as const)(
  "%s rejects with billing_unavailable",
  async (method) => {
    await expect(createUnavailableBilling("emma")[method]("memberMonthly")).rejects.toMatchObject({
      code: "billing_unavailable",
    });
  },
);
