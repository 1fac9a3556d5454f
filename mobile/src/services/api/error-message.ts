import type { BookingRefusal } from "@/types/api";

import { ApiError, type ApiErrorCode, isServerUnavailable } from "./api-error";

export interface ErrorMessage {
  title: string;
  message: string;
}

const UNAVAILABLE: ErrorMessage = {
  title: "Can’t reach the center",
  message: "Please try again in a moment.",
};

const UNEXPECTED: ErrorMessage = {
  title: "Something went wrong",
  message: "Please try again. If it keeps happening, contact your ski center.",
};

export const INACTIVE_ACCOUNT: ErrorMessage = {
  title: "No active account at this center",
  message: "Ask the center to activate your account.",
};

const MESSAGES: Partial<Record<ApiErrorCode, ErrorMessage>> = {
  network_error: { title: "No connection", message: "Check your signal and try again." },
  timeout: { title: "No answer yet", message: "The signal may be weak. Please try again." },
  throttled: { title: "Too many attempts", message: "Wait a minute, then try again." },
  inactive: INACTIVE_ACCOUNT,
  invalid: { title: "Check your details", message: "Something in them wasn’t accepted." },
  not_found: { title: "No longer available", message: "The center may have removed it." },
  feature_disabled: { title: "Not available", message: "Your center has switched this off." },
  too_large: { title: "Photo too large", message: "Choose a photo of 10 MB or less." },
  unsupported_media: { title: "Can’t send this file", message: "Choose another photo." },
  time_clash: { title: "Time clash", message: "This overlaps another booked lesson." },
  slot_full: { title: "Slot just filled", message: "Someone else took the last place." },
  slot_not_full: { title: "A place just opened", message: "You can book this lesson now." },
  slot_started: { title: "Lesson already started", message: "Choose a later lesson." },
  slot_cancelled: { title: "Lesson cancelled", message: "The center has cancelled this lesson." },
  insufficient_credits: {
    title: "Not enough credits",
    message: "Ask the center for a new punch card.",
  },
  price_changed: { title: "The price changed", message: "Check the new price, then confirm." },
  cancel_window_closed: {
    title: "Too late to cancel",
    message: "Contact the center if you can’t make it.",
  },
  invalid_state: { title: "No longer possible", message: "This has changed in the meantime." },
};

/** The user's words for any error. The server's `detail` is technical and is never shown. */
export function getErrorMessage(error: unknown): ErrorMessage {
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  return message ?? (isServerUnavailable(error) ? UNAVAILABLE : UNEXPECTED);
}

/** The user's words for a refusal that a quote predicts. */
export function getRefusalMessage(refusal: BookingRefusal): ErrorMessage {
  return MESSAGES[refusal] ?? UNEXPECTED;
}

/** An error's words as one string. */
export function formatError(error: unknown): string {
  const { title, message } = getErrorMessage(error);
  return `${title}. ${message}`;
}
