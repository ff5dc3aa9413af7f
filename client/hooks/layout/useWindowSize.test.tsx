import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderTab } from "@/testing/booking-screens";
import { buildHorse } from "@/testing/builders";

describe.each([
  ["Lesson", "Pick a time"],
  ["Training", "Pick one or more days"],
])("the %s tab before anything is picked", (tabName, buttonName) => {
  function renderAtHeight(height: number) {
    Dimensions.set({ window: { width: 390, height, scale: 3, fontScale: 1 } });
    return renderTab(tabName, "emma", { horses: [buildHorse()] });
  }

  test("has a disabled button that names the missing step", async () => {
    await renderAtHeight(844);

    expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
  });

  test("omits the button in a short window", async () => {
    await renderAtHeight(568);

    expect(screen.queryByRole("button", { name: buttonName })).toBeNull();
  });
});
