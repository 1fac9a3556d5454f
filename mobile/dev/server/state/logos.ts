function createLogoUrl(path: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><path d="${path}" fill="none" stroke="white" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Data URLs, because an image view does not load through the in-memory `fetch`. */
export const logoUrls = {
  tree: createLogoUrl("M24 11l7 10h-4l7 11H14l7-11h-4zM24 32v5"),
  snowflake: createLogoUrl(
    "M24 11v26M12.7 17.5l22.6 13M12.7 30.5l22.6-13M20 13l4 4 4-4M20 35l4-4 4 4",
  ),
  sunrise: createLogoUrl("M11 32h26M17 32a7 7 0 0 1 14 0M24 15v5M13 21l3 3M35 21l-3 3"),
};
