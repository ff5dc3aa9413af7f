import { launchImageLibraryAsync } from "expo-image-picker";

import { pickPhoto } from "@/services/device/pick-photo";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

test("resolves to null if the user closes the picker", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});

test("puts the chosen photo in the form’s file field", async () => {
  const asset = { uri: "file:///photo.png", mimeType: "image/png", width: 1, height: 1 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const appendField = jest.spyOn(FormData.prototype, "append");

  await pickPhoto();

  expect(appendField).toHaveBeenCalledWith("file", {
    uri: asset.uri,
    name: "photo",
    type: "image/png",
  });
});
