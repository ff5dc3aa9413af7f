import { ThemeProvider } from "@shopify/restyle";
import { render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { DARK_THEME, FONTS, LIGHT_THEME } from "@/constants/theme";

function renderWithTheme(element: ReactNode, theme = LIGHT_THEME) {
  render(<ThemeProvider theme={theme}>{element}</ThemeProvider>);
}

test("a box takes its values from the theme, and passes on its other props", () => {
  renderWithTheme(<Box aria-label="Stall" padding="l" backgroundColor="card" />);

  expect(screen.getByLabelText("Stall")).toHaveStyle({ padding: 16, backgroundColor: "#FFFFFF" });
});

test("the style prop overrides a box's other props", () => {
  renderWithTheme(<Box aria-label="Stall" style={{ padding: 1 }} padding="l" />);

  expect(screen.getByLabelText("Stall")).toHaveStyle({ padding: 1 });
});

test("equal props give each theme its own style", () => {
  renderWithTheme(<Text>Dot</Text>);

  renderWithTheme(<Text>Dot</Text>, DARK_THEME);

  expect(screen.getByText("Dot")).toHaveStyle({ color: DARK_THEME.colors.text });
});

test("a text without a variant has the default font", () => {
  renderWithTheme(<Text variant={undefined}>Dot</Text>);

  expect(screen.getByText("Dot")).toHaveStyle({ fontFamily: FONTS.medium, fontSize: 16 });
});

test("a prop overrides a variant that is written after it", () => {
  renderWithTheme(
    <Text color="danger" variant="caption">
      Dot
    </Text>,
  );

  expect(screen.getByText("Dot")).toHaveStyle({ color: LIGHT_THEME.colors.danger, fontSize: 12 });
});
