import { summarizeItems } from "@/lib/bookings/descriptions";
import { buildBooking, buildGroupClass } from "@/testing/builders";

test("summarizeItems counts each kind", () => {
  const items = [
    buildBooking(),
    buildGroupClass(),
    buildGroupClass(),
    buildBooking({ kind: "training" }),
  ];

  expect(summarizeItems(items)).toBe("1 lesson, 2 classes and 1 training day");
});
