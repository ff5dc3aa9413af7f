import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { formatDate } from "@/services/locale";

async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole("button", name);
}

export function pressControl(role: "radio" | "checkbox" | "switch" | "tab", name: string | RegExp) {
  return pressByRole(role, name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens the row or chip whose name matches `trigger`, and picks one of its options. */
export async function pickOption(trigger: RegExp, name: string | RegExp) {
  await pressButton(trigger);
  await pressControl("radio", name);
}

export async function pickTime(row: RegExp, time: string) {
  await pressButton(row);
  fireEvent.changeText(screen.getByLabelText("Time picker"), time);
}

export async function pickDate(row: RegExp, date: string) {
  await pressButton(row);
  await pressControl("radio", formatDate(date, "long"));
}

export function scrollList(label: string, offset: number) {
  fireEvent.scroll(screen.getByLabelText(label), {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
}
