type OptionalText = string | false | null | undefined;

/** Counts code points, as the server's length limits do. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first code point of `name` in upper case. */
export function getInitial(name: string): string {
  const [initial = ""] = Array.from(name.trim().normalize());
  return initial.toUpperCase();
}

/** Joins the non-empty `parts` for display: `Ski · Blue 2 · Jonas`. */
export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the non-empty `parts` into an accessibility label. */
export function joinLabel(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(", ");
}
