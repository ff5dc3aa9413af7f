import { ThemeProvider } from "@shopify/restyle";
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { AnnouncedText } from "@/components/base/AnnouncedText";
import { LIGHT_THEME } from "@/constants/theme";

function renderMessage(message: string) {
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <AnnouncedText>{message}</AnnouncedText>
    </ThemeProvider>,
  );
}

test("is a live region", () => {
  renderMessage("No signal.");

  expect(screen.getByText("No signal.")).toHaveProp("accessibilityLiveRegion", "polite");
});

test("is announced on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  renderMessage("Enter a name.");

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "Enter a name.",
    { queue: true },
  );
});
