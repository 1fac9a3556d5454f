import type { Config } from "tailwindcss";

import { PAGE_PADDING, radii } from "./src/theme/layout";
import { getVariableName, palettes, toKebabCase } from "./src/theme/palette";

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [toKebabCase(name), `var(${getVariableName(name)})`]),
);
const borderRadius = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [toKebabCase(name), `${radius}px`]),
);

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's declaration file exports nothing
  presets: [require("nativewind/preset") as Config],
  darkMode: "class",
  theme: {
    // Replaces Tailwind's colors, so a class can only name a palette token.
    colors: { transparent: "transparent", ...colors },
    extend: { borderRadius, spacing: { page: `${PAGE_PADDING}px` } },
  },
} satisfies Config;
