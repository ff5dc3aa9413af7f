import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { pickPhoto } from "@/services/device/pick-photo";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

test("resolves to null if the user closes the picker", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto(1)).toBeNull();
});

test("puts the chosen photo in the form’s file field", async () => {
  const asset = { uri: "file:///photo.png", mimeType: "image/png", width: 1, height: 1 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const appendField = jest.spyOn(FormData.prototype, "append");

  await pickPhoto(1);

  expect(appendField).toHaveBeenCalledWith("file", {
    uri: asset.uri,
    name: "photo",
    type: "image/png",
  });
});

test.each([
  ["ios", 1, { allowsEditing: true }],
  ["ios", 3, { allowsEditing: false, preferredAssetRepresentationMode: "compatible" }],
  ["android", 3, { allowsEditing: true, aspect: [300, 100] }],
] as const)(
  "on %s, aspectRatio %i opens the picker with %j",
  async (platform, aspectRatio, expectedOptions) => {
    jest.replaceProperty(Platform, "OS", platform);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    await pickPhoto(aspectRatio);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedOptions),
    );
  },
);
