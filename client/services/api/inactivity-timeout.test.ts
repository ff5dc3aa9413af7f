import { type AxiosAdapter, CanceledError } from "axios";

import { createApiClient } from "@/services/api/client";
import { createFakePhone } from "@/testing/fake-phone";

const PROGRESS_CALLBACKS = ["onDownloadProgress", "onUploadProgress"] as const;
const TRANSFER_DURATION_MS = 90_000;

/** Starts a request whose transfer reports progress every `intervalMs`, and lets it run. */
async function runTransfer(callback: (typeof PROGRESS_CALLBACKS)[number], intervalMs: number) {
  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const response = { status: 200, statusText: "", headers: {}, config, data: {} };
      for (let delayMs = intervalMs; delayMs < TRANSFER_DURATION_MS; delayMs += intervalMs) {
        setTimeout(
          () => config[callback]?.({ loaded: 1, bytes: 1, lengthComputable: false }),
          delayMs,
        );
      }
      setTimeout(() => resolve(response), TRANSFER_DURATION_MS);
      if (config.timeout) setTimeout(() => reject(new Error("timeout")), config.timeout);
      config.signal?.addEventListener?.("abort", () => reject(new CanceledError()));
    });
  const { apiUrl, network } = (await createFakePhone()).services;
  const api = createApiClient({
    apiUrl,
    network: { ...network, httpAdapter },
    isOnline: () => true,
    getHeaders: () => ({}),
  });
  const outcome = api.get("/sync").catch((error) => error);
  await jest.advanceTimersByTimeAsync(TRANSFER_DURATION_MS);
  return outcome;
}

test.each(PROGRESS_CALLBACKS)("a slow transfer that calls %s finishes", async (callback) => {
  expect(await runTransfer(callback, 19_000)).toMatchObject({ status: 200 });
});

test("a transfer without progress for 20 seconds fails as unreachable", async () => {
  expect(await runTransfer("onDownloadProgress", 21_000)).toMatchObject({
    code: "network_unreachable",
  });
});
