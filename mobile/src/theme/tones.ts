import type { ColorName } from "./palette";

/** A tone pairs a text color with the tint that it is drawn on. */
export const tones = {
  neutral: { color: "muted", tint: "fill" },
  primary: { color: "primary", tint: "primaryTint" },
  success: { color: "success", tint: "successTint" },
  warning: { color: "warning", tint: "warningTint" },
  danger: { color: "danger", tint: "dangerTint" },
  info: { color: "info", tint: "infoTint" },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;
export type TextTone = Tone | "default" | "muted" | "onSolid";
