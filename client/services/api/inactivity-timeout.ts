import { type AxiosAdapter, AxiosError, isAxiosError } from "axios";

/**
 * Makes a request's `timeout` limit the time without progress, so that a slow transfer finishes.
 * On Android, the timeout of `XMLHttpRequest` limits the whole transfer.
 */
export function addInactivityTimeout(sendRequest: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), config.timeout);
    }

    restartTimer();
    try {
      return await sendRequest({
        ...config,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
    } catch (error) {
      if (controller.signal.aborted) {
        const message = `no progress for ${config.timeout} ms`;
        throw new AxiosError(message, AxiosError.ECONNABORTED, config);
      }
      // A retry is sent with the error's config, which needs the original timeout.
      if (isAxiosError(error)) error.config = config;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
