import { launchImageLibraryAsync } from "expo-image-picker";

declare global {
  // React Native's FormData uploads a file from its URI.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function pickPhoto(): Promise<FormData | null> {
  // Cropping makes the picker re-encode a HEIC original as JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    quality: 0.8,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const form = new FormData();
  form.append("file", { uri: asset.uri, name: "photo", type: asset.mimeType ?? "image/jpeg" });
  return form;
}
