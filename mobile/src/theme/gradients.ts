export interface GradientStops {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
}

export const gradients = {
  card: { colors: ["#b93c0b", "#d2460b", "#fb923c"], locations: [0, 0.55, 1] },
  wideCard: { colors: ["#b93c0b", "#d2460b", "#e8691f"], locations: [0, 0.8, 1] },
  button: { colors: ["#d2460b", "#b93c0b"] },
} as const satisfies Record<string, GradientStops>;
