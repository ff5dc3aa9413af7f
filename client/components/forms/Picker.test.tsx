import { ThemeProvider } from "@shopify/restyle";
import { render, screen, userEvent } from "@testing-library/react-native";

import { PickerChip } from "@/components/forms/PickerChip";
import { OverlayHost } from "@/components/layout/OverlayHost";
import { LIGHT_THEME } from "@/constants/theme";
import { pressButton, pressControl } from "@/testing/form-actions";

const NAMES = [...Array.from({ length: 9 }, (_, index) => `Rider ${index}`), "Zoë O'Brien"];

async function searchPicker(query: string) {
  const onChange = jest.fn();
  const options = NAMES.map((name) => ({ label: name, value: name }));
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <OverlayHost>
        <PickerChip title="Rider" options={options} value={undefined} onChange={onChange} />
      </OverlayHost>
    </ThemeProvider>,
  );
  await pressButton("Rider");
  await userEvent.paste(screen.getByPlaceholderText("Rider: search by name"), query);
  return onChange;
}

test.each(["zoe", "O’Brien", "obrien ", "brien zoe"])(
  "a search for “%s” finds the name",
  async (query) => {
    const onChange = await searchPicker(query);

    await pressControl("radio", /./);

    expect(onChange).toHaveBeenCalledWith("Zoë O'Brien");
  },
);

test("a reopened picker lists every option again", async () => {
  await searchPicker("zoe");
  await pressButton("Close");

  await pressButton("Rider");

  expect(screen.getAllByRole("radio")).toHaveLength(NAMES.length);
});
