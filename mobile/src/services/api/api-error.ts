import { z } from "zod";

import type { Error as ErrorBody } from "@/types/api";

import { parseJson } from "../parse-json";

/** The server's codes, the token endpoint's refusal, and the failures that the client detects. */
export type ApiErrorCode =
  | ErrorBody["code"]
  | "invalid_grant"
  | "network_error"
  | "timeout"
  | "invalid_response"
  | "session_ended";

const UNAVAILABLE_CODES: ApiErrorCode[] = ["network_error", "timeout", "invalid_response"];

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    detail: string,
    /** 0 when no response arrived. */
    readonly status: number = 0,
    /** The parsed response, for errors with fields beyond `code` and `detail`. */
    readonly body: unknown = null,
  ) {
    super(detail);
  }
}

const codeSchema = z.custom<ApiErrorCode>((value) => typeof value === "string");
const errorBodySchema = z.union([
  z.looseObject({ code: codeSchema, detail: z.string() }),
  // The OAuth endpoints answer in the format of RFC 6749.
  z.object({ error: codeSchema }).transform(({ error }) => ({ code: error, detail: error })),
]);

export function parseErrorResponse(status: number, bodyText: string): ApiError {
  const body = parseJson(bodyText, errorBodySchema);
  return body
    ? new ApiError(body.code, body.detail, status, body)
    : new ApiError("invalid_response", `HTTP ${status} response has no error code.`, status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the request did not get through, unlike a 429 or 5xx, which can concern one route. */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof ApiError && UNAVAILABLE_CODES.includes(error.code) && error.status < 400;
}

/** True when the server gave no decision, so the same request can succeed later. */
export function isServerUnavailable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (UNAVAILABLE_CODES.includes(error.code) || error.status === 429 || error.status >= 500)
  );
}
