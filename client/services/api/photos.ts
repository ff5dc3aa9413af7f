import type { ApiClient } from "@/services/api/client";

// Longer than the default, as no progress shows while the phone's send buffer drains.
const UPLOAD_TIMEOUT_MS = 120_000;

export type PhotoPath = "/barn/cover-photo" | `/horses/${string}/photo`;

export async function uploadPhoto(api: ApiClient, path: PhotoPath, form: FormData): Promise<void> {
  await api.put(path, form, { timeout: UPLOAD_TIMEOUT_MS });
}

export async function deletePhoto(api: ApiClient, path: PhotoPath): Promise<void> {
  await api.delete(path);
}
