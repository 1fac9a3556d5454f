import type { Error as ErrorBody } from "@/types/api";

import { HttpError } from "./http";

const DEFAULT_CODES = {
  400: "invalid",
  401: "not_authenticated",
  403: "inactive",
  404: "not_found",
  409: "invalid_state",
  413: "too_large",
  415: "unsupported_media",
  429: "throttled",
  500: "server_error",
  503: "unavailable",
} as const;

export interface Fault {
  /** Answers with this error, without running the handler. */
  status?: keyof typeof DEFAULT_CODES;
  code?: ErrorBody["code"];
  /** Runs the handler at once and delays its reply. */
  delayMs?: number;
  /** Runs the handler at once and holds its reply until this resolves. */
  holdUntil?: Promise<void>;
  /** Fails as a network error: `request` before the handler runs, `reply` after it. */
  drop?: "request" | "reply";
  /** How many requests the fault applies to. Defaults to all. */
  times?: number;
}

export async function applyFault(fault: Fault, handle: () => Promise<Response>): Promise<Response> {
  const { status, code, delayMs, holdUntil, drop } = fault;
  if (drop === "request") {
    throw new TypeError("The in-memory server dropped the request.");
  }
  const response = status
    ? new HttpError(status, code ?? DEFAULT_CODES[status]).toResponse()
    : await handle();
  if (delayMs) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  await holdUntil;
  if (drop === "reply") {
    throw new TypeError("The in-memory server dropped the reply.");
  }
  return response;
}

export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was aborted.")));
  });
}
