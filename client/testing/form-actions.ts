import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { formatDate } from "@/lib/format/dates";

export function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}

/** Opens the row or chip whose name matches `trigger`, and picks one of its options. */
export async function pickOption(trigger: RegExp, name: string | RegExp) {
  await pressButton(trigger);
  await userEvent.press(screen.getByRole("radio", { name }));
}

export async function pickTime(row: RegExp, time: string) {
  await pressButton(row);
  fireEvent.changeText(screen.getByLabelText("Time picker"), time);
}

export async function pickDate(row: RegExp, date: string) {
  await pressButton(row);
  await userEvent.press(screen.getByRole("checkbox", { name: formatDate(date, "long") }));
}
