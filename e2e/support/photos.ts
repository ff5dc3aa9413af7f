import type { Phone } from "./phone";

/** Taps the button that opens the photo picker, and picks the app's icon. */
export async function pickPhoto(phone: Phone, buttonName: string) {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.getButton(buttonName).click();
  await (await fileChooser).setFiles("assets/icon.png");
}
