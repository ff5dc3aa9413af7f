import {
  type AxiosInstance,
  type AxiosResponse,
  create as createAxios,
  getAdapter,
  HttpStatusCode,
  isAxiosError,
} from "axios";
import configureRetry, { exponentialDelay, isSafeRequestError } from "axios-retry";
import type { ZodType } from "zod";

import { ApiError } from "@/lib/core/api-error";
import { addInactivityTimeout } from "@/services/api/inactivity-timeout";
import type { Services } from "@/services/services";
import type { ErrorResponse } from "@/types/api.generated";

const INACTIVITY_TIMEOUT_MS = 20_000;

/** An axios instance whose requests fail only with `ApiError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions extends Pick<Services, "apiUrl" | "network"> {
  isOnline: () => boolean;
  getHeaders: () => Record<string, string>;
}

export function createApiClient({
  apiUrl,
  network,
  isOnline,
  getHeaders,
}: ApiClientOptions): ApiClient {
  const client = createAxios({
    baseURL: apiUrl,
    adapter: addInactivityTimeout(getAdapter(network.httpAdapter)),
    timeout: INACTIVITY_TIMEOUT_MS,
    // Otherwise a truncated body, or a proxy's page with status 200, counts as the server's answer.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.request.use((request) => {
    if (!isOnline()) {
      throw new ApiError({
        code: "network_unreachable",
        message: `offline; ${request.url} was not sent`,
      });
    }
    request.headers.set(getHeaders());
    return request;
  });
  configureRetry(client, {
    retries: 2,
    retryCondition: isSafeRequestError,
    retryDelay: exponentialDelay,
  });
  client.interceptors.response.use(undefined, throwApiError);
  return client;
}

/** Treats a body that fails `schema` as an outage, since a proxy can answer 200 with any JSON. */
export function readValidBody<Body>({ data, config }: AxiosResponse<Body>, schema: ZodType): Body {
  const { error } = schema.safeParse(data);
  if (!error) return data;
  throw new ApiError({
    code: "service_unavailable",
    message: `the body of ${config.url} is malformed: ${error.message}`,
  });
}

function throwApiError(error: unknown): never {
  if (!isAxiosError<ErrorResponse | undefined>(error)) throw error;
  const { response, message } = error;
  if (response?.data?.code) throw new ApiError(response.data);
  // A response without the API's error body came from a proxy or a captive portal.
  if (response?.status === HttpStatusCode.PayloadTooLarge) {
    throw new ApiError({ code: "body_too_large", message });
  }
  throw new ApiError({ code: response ? "service_unavailable" : "network_unreachable", message });
}
