import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/types/api";

import type { ServerGateway } from "../gateways/server-gateway";
import type { Credentials } from "../session/credentials";
import { ApiError } from "./api-error";
import { sendRequest } from "./send-request";

/** Calls reject with `ApiError`; the `error` field of a result is never set. */
export type ApiClient = Client<paths>;

export function createPublicApiClient(server: ServerGateway): ApiClient {
  return createClient<paths>({
    baseUrl: server.baseUrl,
    fetch: (request) => sendRequest(server, request),
  });
}

export function createApiClient(
  server: ServerGateway,
  credentials: Credentials,
  onError: (error: unknown) => void,
): ApiClient {
  async function sendWithToken(request: Request, accessToken: string): Promise<Response> {
    const attempt = request.clone();
    for (const [name, value] of Object.entries(credentials.createHeaders(accessToken))) {
      attempt.headers.set(name, value);
    }
    return credentials.runInSession(() => sendRequest(server, attempt));
  }

  async function sendWithRefresh(request: Request): Promise<Response> {
    const accessToken = await credentials.getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        return sendWithToken(request, await credentials.refreshAccessToken(accessToken));
      }
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: server.baseUrl,
    fetch: (request) =>
      sendWithRefresh(request).catch((error: unknown) => {
        onError(error);
        throw error;
      }),
  });
}

/** Resolves to the body of an API call: `await readData(api.GET("/me"))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError("invalid_response", "The response has no body.");
  }
  return data;
}
