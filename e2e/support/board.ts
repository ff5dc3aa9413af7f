import type { Phone } from "./phone";

export function selectBoardOption({ page }: Phone, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function openBoard(phone: Phone, view?: string) {
  await phone.getButton(/^Open the Board/).click();
  if (view) await selectBoardOption(phone, view);
}
