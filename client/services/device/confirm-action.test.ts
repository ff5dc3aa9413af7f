import { Alert } from "react-native";

import { confirmAction } from "@/services/device/confirm-action";

const request = { title: "Remove?", message: "", confirmLabel: "Remove", cancelLabel: "Keep" };
const showAlert = jest.spyOn(Alert, "alert");

test.each([
  ["Remove", true],
  ["Keep", false],
])("the button %s resolves to %s", async (label, expectedResult) => {
  showAlert.mockImplementation((_title, _message, buttons) =>
    buttons?.find(({ text }) => text === label)?.onPress?.(),
  );

  expect(await confirmAction(request)).toBe(expectedResult);
});

test("dismissing the dialog resolves to false", async () => {
  showAlert.mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await confirmAction(request)).toBe(false);
});
