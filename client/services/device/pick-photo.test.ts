import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { pickPhoto } from "@/services/device/pick-photo";
import { buildCodedError } from "@/testing/coded-error";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

test("resolves to null if the user closes the picker", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto(1)).toBeNull();
});

test.each([
  ["image/png", "image/png"],
  [undefined, "image/jpeg"],
])("puts a photo with mimeType %s in the file field as %s", async (mimeType, expectedType) => {
  const asset = { uri: "file:///photo", mimeType, width: 1, height: 1 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const appendField = jest.spyOn(FormData.prototype, "append");

  await pickPhoto(1);

  expect(appendField).toHaveBeenLastCalledWith("file", {
    uri: asset.uri,
    name: "photo",
    type: expectedType,
  });
});

test.each(["ERR_FAILED_TO_READ_IMAGE", "ERR_FAILED_TO_READ_FILE"])(
  "rejects with photo_unreadable if the picker fails with %s",
  async (code) => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(buildCodedError(code));

    await expect(pickPhoto(1)).rejects.toMatchObject({ code: "photo_unreadable" });
  },
);

test("passes any other failure on", async () => {
  const error = buildCodedError("ERR_MISSING_CURRENT_VIEW_CONTROLLER");
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(error);

  await expect(pickPhoto(1)).rejects.toBe(error);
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
