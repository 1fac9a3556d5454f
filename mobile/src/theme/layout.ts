export const PAGE_PADDING = 20;
export const TAB_BAR_HEIGHT = 64;

export const radii = { card: 20, input: 14, tile: 12, sheet: 24, tabBar: 30 } as const;
