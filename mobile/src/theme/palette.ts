export type ColorScheme = "light" | "dark";
export type ThemePreference = ColorScheme | "system";

/** Colors that are the same in both schemes. */
export const fixedColors = {
  white: "#ffffff",
  black: "#000000",
  solid: "#c2410c",
  onSolid: "#ffffff",
  accent: "#f97316",
  alert: "#dc2626",
  charcoal: "#1f1f1f",
  sun: "#fdba74",
};

const light = {
  ...fixedColors,
  background: "#f1f5f9",
  card: "#ffffff",
  fill: "#e5ebf2",
  border: "#e2e8f0",
  foreground: "#0f172a",
  muted: "#58677d",
  primary: "#c2410c",
  primaryTint: "#fff1e7",
  success: "#15753a",
  successTint: "#dcfce7",
  warning: "#92400e",
  warningTint: "#fef3c7",
  danger: "#b91c1c",
  dangerTint: "#fee2e2",
  info: "#1d4ed8",
  infoTint: "#dbeafe",
  graphic: "#94a3b8",
  graphicSoft: "#cbd5e1",
  scrim: "#00000080",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...fixedColors,
  background: "#0f172a",
  card: "#1e293b",
  fill: "#2b3950",
  border: "#334155",
  foreground: "#f8fafc",
  muted: "#a3b1c5",
  primary: "#fb923c",
  primaryTint: "#3b2f2c",
  success: "#4ade80",
  successTint: "#173a32",
  warning: "#fcd34d",
  warningTint: "#3f3620",
  danger: "#fca5a5",
  dangerTint: "#452733",
  info: "#93c5fd",
  infoTint: "#1e3a5f",
  graphic: "#64748b",
  graphicSoft: "#3f4f68",
  scrim: "#000000a6",
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the CSS variable that holds the palette color `name`. */
export function getVariableName(name: string): `--${string}` {
  return `--color-${toKebabCase(name)}`;
}
