import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

declare global {
  // React Native's FormData uploads a file from its URI.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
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
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const form = new FormData();
  form.append("file", { uri: asset.uri, name: "photo", type: asset.mimeType ?? "image/jpeg" });
  return form;
}
