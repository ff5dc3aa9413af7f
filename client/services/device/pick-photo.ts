import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import { ApiError } from "@/lib/core/api-error";
import { hasNativeErrorCode } from "@/services/device/native-errors";

declare global {
  // React Native's FormData uploads a file from its URI.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** Reading fails for a damaged photo, and without a connection for one that is only in the cloud. */
function throwPickerError(error: unknown): never {
  if (!hasNativeErrorCode(error, "ERR_FAILED_TO_READ_IMAGE", "ERR_FAILED_TO_READ_FILE"))
    throw error;
  throw new ApiError({ code: "photo_unreadable", message: String(error) });
}

export async function pickPhoto(aspectRatio: number): Promise<FormData | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    // iOS can crop only to a square.
    allowsEditing: Platform.OS === "android" || aspectRatio === 1,
    // Android takes integers.
    aspect: [Math.round(aspectRatio * 100), 100],
    // Makes iOS convert an uncropped HEIC original to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.8,
  }).catch(throwPickerError);
  const asset = assets?.[0];
  if (!asset) return null;
  const form = new FormData();
  form.append("file", { uri: asset.uri, name: "photo", type: asset.mimeType ?? "image/jpeg" });
  return form;
}
