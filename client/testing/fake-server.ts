import { type AxiosAdapter, AxiosError } from "axios";

import type { ErrorResponse } from "@/types/api.generated";

function parseRequest({ method, url, data, params, headers }: Parameters<AxiosAdapter>[0]) {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    body: typeof data === "string" ? JSON.parse(data) : data,
    params,
    headers,
  };
}

type FakeRequest = ReturnType<typeof parseRequest>;

/** Thrown by a route handler to answer with an error. */
export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly body: Partial<ErrorResponse> | string,
  ) {
    super(`status ${status}`);
  }
}

/** Answers the routes that a test sets, such as "POST /join"; any other is unreachable. */
export class FakeServer {
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();

  setRoute(route: string, handleRequest: (request: FakeRequest) => unknown) {
    this.handlers.set(route, handleRequest);
  }

  setError(route: string, status: number, body: Partial<ErrorResponse> | string) {
    this.setRoute(route, () => Promise.reject(new ErrorReply(status, body)));
  }

  /** Lets the route handle its next request, whose response then never arrives. */
  loseNextResponse(route: string) {
    const handleRequest = this.handlers.get(route) ?? (() => undefined);
    this.setRoute(route, async (request) => {
      this.setRoute(route, handleRequest);
      await handleRequest(request);
      throw new ErrorReply(504, {});
    });
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const handleRequest = this.handlers.get(request.route);
    if (!handleRequest)
      throw new AxiosError(`${request.route} is not set`, AxiosError.ERR_NETWORK, config);
    const response = { statusText: "", headers: {}, config };
    try {
      return { ...response, status: 200, data: await handleRequest(request) };
    } catch (error) {
      if (!(error instanceof ErrorReply)) throw error;
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data: error.body,
      });
    }
  };
}
