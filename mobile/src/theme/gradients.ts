export interface GradientStops {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
}

// White text has a contrast of 4.5 up to the second stop of a card.
export const gradients = {
  card: { colors: ["#b93c0b", "#d2460b", "#f9852f"], locations: [0, 0.72, 1] },
  wideCard: { colors: ["#b93c0b", "#d2460b", "#e8691f"], locations: [0, 0.8, 1] },
  button: { colors: ["#d2460b", "#b93c0b"] },
} as const satisfies Record<string, GradientStops>;
