export interface GradientStops {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
}

export const gradients = {
  card: { colors: ["#b93c0b", "#d2460b", "#fb923c"], locations: [0, 0.55, 1] },
  button: { colors: ["#d2460b", "#b93c0b"] },
} as const satisfies Record<string, GradientStops>;
