import { ThemeProvider } from "@shopify/restyle";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal, Platform, View } from "react-native";

import { PickerChip } from "@/components/forms/PickerChip";
import { OverlayHost } from "@/components/layout/Overlay";
import { Sheet } from "@/components/layout/Sheet";
import { LIGHT_THEME } from "@/constants/theme";
import { pressButton, pressControl } from "@/testing/form-actions";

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

async function openNestedOverlays(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <View>
        <SheetWithPicker />
        <OverlayHost />
      </View>
    </ThemeProvider>,
  );
  await pressButton("Horse");
}

test("a sheet and its picker mount no native modal on iOS", async () => {
  await openNestedOverlays("ios");

  expect(screen.getByText("Biscuit")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test("VoiceOver reaches only the top overlay", async () => {
  await openNestedOverlays("ios");

  expect(screen.getByText("Swap horses", { includeHiddenElements: true })).not.toBeVisible();
});

test.each(["ios", "android"] as const)(
  "nested overlays unmount together on %s",
  async (platform) => {
    await openNestedOverlays(platform);

    await pressControl("radio", "Biscuit");

    expect(screen.root).toBeEmptyElement();
  },
);

test.each([
  ["ios", "accessibilityEscape"],
  ["android", "requestClose"],
] as const)("on %s, %s closes only the top overlay", async (platform, eventName) => {
  await openNestedOverlays(platform);

  fireEvent(screen.getByText("Biscuit"), eventName);

  expect(screen.queryByText("Biscuit")).toBeNull();
  expect(screen.getByText("Swap horses")).toBeOnTheScreen();
});
