import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";

import { ProfileSessionContext } from "@/contexts/ProfileSessionContext";
import { useBookingForm } from "@/hooks/bookings/useBookingForm";
import { createRuntime } from "@/services/runtime";
import { buildRecords } from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";
import { createFakePhone, installProfile } from "@/testing/fake-phone";
import type { BookingPrefill } from "@/types/routes";

const PREFILL: BookingPrefill = { date: TUESDAY, start: "10:00" };

async function renderEditedForm() {
  const { services } = await createFakePhone();
  const session = await installProfile(await createRuntime(services), "emma", buildRecords());
  const hook = renderHook(useBookingForm, {
    initialProps: PREFILL,
    wrapper: ({ children }) => (
      <ProfileSessionContext value={session}>
        <NavigationContainer>{children}</NavigationContainer>
      </ProfileSessionContext>
    ),
  });
  await act(async () => hook.result.current.updateEdits({ start: "11:00" }));
  return hook;
}

test.each([{ date: FRIDAY }, { ...PREFILL }])(
  "restarts from the new prefill %j",
  async (prefill) => {
    const { result, rerender } = await renderEditedForm();

    rerender(prefill);

    expect(result.current.edits).toEqual(prefill);
  },
);

test.each([PREFILL, undefined])("keeps the edits when the tab reopens with %j", async (prefill) => {
  const { result, rerender } = await renderEditedForm();

  rerender(prefill);

  expect(result.current.edits).toEqual({ date: TUESDAY, start: "11:00" });
});
