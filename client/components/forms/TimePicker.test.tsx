import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { ThemeProvider } from "@shopify/restyle";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { TimePicker } from "@/components/forms/TimePicker";
import { OverlayHost } from "@/components/layout/OverlayHost";
import { LIGHT_THEME } from "@/constants/theme";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const pickedValue = new Date(2027, 0, 11, 16, 45);

function buildPicker(onConfirm: (time: string) => void) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <OverlayHost>
        <TimePicker title="Start" time="09:00" onConfirm={onConfirm} onCancel={jest.fn()} />
      </OverlayHost>
    </ThemeProvider>
  );
}

afterEach(() => void jest.clearAllMocks());

test("confirms the time on the iOS wheel", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const onConfirm = jest.fn();
  render(buildPicker(onConfirm));
  const wheelProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];

  act(() => wheelProps?.onValueChange?.(changeEvent, pickedValue));
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm).toHaveBeenCalledWith("16:45");
});

describe("after a render with a new callback, the Android dialog", () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function rerenderDialog(onConfirm: (time: string) => void) {
    jest.replaceProperty(Platform, "OS", "android");
    render(buildPicker(jest.fn()));
    screen.rerender(buildPicker(onConfirm));
  }

  test("does not open again", () => {
    rerenderDialog(jest.fn());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test("confirms through that callback", () => {
    const onConfirm = jest.fn();
    rerenderDialog(onConfirm);

    openDialog.mock.lastCall?.[0].onValueChange?.(changeEvent, pickedValue);

    expect(onConfirm).toHaveBeenCalledWith("16:45");
  });
});
