import { ThemeProvider } from "@shopify/restyle";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Keyboard, Modal, Platform, View } from "react-native";

import { PickerChip } from "@/components/forms/PickerChip";
import { OverlayHost } from "@/components/layout/OverlayHost";
import { Sheet } from "@/components/layout/Sheet";
import { LIGHT_THEME } from "@/constants/theme";
import { buildBooking, buildRecords } from "@/testing/builders";
import { FRIDAY } from "@/testing/dates";
import { fillField, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const OPTIONS = [{ label: "Biscuit", value: "biscuit" }];

function SheetWithPicker() {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  if (!isOpen) return null;
  return (
    <Sheet title="Swap horses" onClose={closeSheet}>
      <PickerChip title="Horse" options={OPTIONS} value={undefined} onChange={closeSheet} />
    </Sheet>
  );
}

function renderSheet() {
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <View>
        <OverlayHost>
          <SheetWithPicker />
        </OverlayHost>
      </View>
    </ThemeProvider>,
  );
}

async function openNestedOverlays() {
  renderSheet();
  await pressButton("Horse");
}

test("nested overlays unmount together", async () => {
  await openNestedOverlays();

  await pressControl("radio", "Biscuit");

  expect(screen.root).toBeEmptyElement();
});

test("the back button or escape gesture closes only the top overlay", async () => {
  await openNestedOverlays();

  fireEvent(
    screen.getByText("Biscuit"),
    Platform.OS === "ios" ? "accessibilityEscape" : "requestClose",
  );

  expect(screen.queryByText("Biscuit")).toBeNull();
  expect(screen.getByText("Swap horses")).toBeOnTheScreen();
});

describe("on iOS", () => {
  beforeAll(() => void jest.replaceProperty(Platform, "OS", "ios"));

  test("a sheet and its picker mount no native modal", async () => {
    await openNestedOverlays();

    expect(screen.getByText("Biscuit")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test("VoiceOver reaches only the top overlay", async () => {
    await openNestedOverlays();

    expect(screen.getByText("Swap horses", { includeHiddenElements: true })).not.toBeVisible();
  });

  test("VoiceOver moves to an overlay that opens", () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent").mockClear();

    renderSheet();
    jest.runOnlyPendingTimers();

    expect(sendEvent.mock.calls).toEqual([[expect.anything(), "focus"]]);
  });

  test("an overlay that opens dismisses the keyboard", async () => {
    renderSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressButton("Horse");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  describe("a notification that is tapped while a sheet is open", () => {
    async function tapNotificationOverSheet() {
      const { services } = await renderApp({
        profileId: "emma",
        records: buildRecords({ bookings: [buildBooking({ id: "lesson", date: FRIDAY })] }),
        route: { name: "BookingDetail", params: { bookingId: "lesson" } },
      });
      await pressButton(/^Cancel/);
      await fillField("Reason (optional)", "A cold");
      const [reportTap] = services.push.onMessage.mock.lastCall;
      const subject = { profileId: "emma", subjectType: "subscription", subjectId: "emma" };
      await act(async () => reportTap({ subject }));
    }

    test("shows its screen in front of the sheet", async () => {
      await tapNotificationOverSheet();

      expect(screen.getByText("Subscription")).toBeVisible();
      expect(screen.queryByText("Cancel lesson?")).toBeNull();
    });

    test("leaves the sheet as it was after going back", async () => {
      await tapNotificationOverSheet();

      await pressButton("Back");

      expect(screen.getByDisplayValue("A cold")).toBeVisible();
    });
  });
});
