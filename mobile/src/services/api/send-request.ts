import { z } from "zod";

import type { ServerGateway } from "../gateways/server-gateway";
import { parseJson } from "../parse-json";
import { ApiError, parseErrorResponse } from "./api-error";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to a 2xx response with a JSON or empty body. Every failure is an `ApiError`. */
export async function sendRequest(server: ServerGateway, request: Request): Promise<Response> {
  const { response, bodyText } = await fetchWithTimeout(server, request);
  const { status } = response;
  if (!response.ok) {
    throw parseErrorResponse(status, bodyText);
  }
  // A captive portal answers 200 with its own HTML page. On Android, Expo's fetch resolves to a
  // partial body when the connection drops after the headers.
  if (bodyText !== "" && parseJson(bodyText, z.unknown()) === null) {
    throw new ApiError("invalid_response", `HTTP ${status} response is not JSON.`, status);
  }
  return new Response(bodyText || null, { status });
}

/** Reads the body inside the timeout, because a weak connection can stall after the headers. */
async function fetchWithTimeout(
  server: ServerGateway,
  request: Request,
): Promise<{ response: Response; bodyText: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await server.fetch(new Request(request, { signal: controller.signal }));
    const bodyText = await response.text();
    // On Android, an aborted read also resolves to the partial body.
    if (controller.signal.aborted) throw new Error("The body read was aborted.");
    return { response, bodyText };
  } catch (error) {
    // Expo's fetch rejects an aborted request with a plain Error, so only the signal tells.
    throw controller.signal.aborted
      ? new ApiError("timeout", `No response within ${REQUEST_TIMEOUT_MS} ms.`)
      : new ApiError("network_error", String(error));
  } finally {
    clearTimeout(timer);
  }
}
