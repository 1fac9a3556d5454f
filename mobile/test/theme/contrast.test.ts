import { getContrast } from "color2k";
import fc from "fast-check";

import { getBrandGradient, getContrastColor } from "@/theme/brand-color";
import { gradients } from "@/theme/gradients";
import { fixedColors, palettes, type ColorName } from "@/theme/palette";
import { tones } from "@/theme/tones";

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(tones).flatMap(({ color, tint }): [ColorName, ColorName][] => [
    [color, tint],
    [color, "card"],
    [color, "background"],
    ["foreground", tint],
  ]),
  ["foreground", "card"],
  ["foreground", "background"],
  ["muted", "primaryTint"],
  ["onSolid", "solid"],
  ["onSolid", "alert"],
  ["onSolid", "charcoal"],
];

describe.each(["light", "dark"] as const)("the %s palette", (scheme) => {
  it.each(TEXT_PAIRS)("has a contrast of 4.5 for %s on %s", (text, surface) => {
    expect(getContrast(palettes[scheme][text], palettes[scheme][surface])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

describe("gradients", () => {
  it.each([...gradients.button.colors, ...gradients.card.colors.slice(0, 2)])(
    "have a contrast of 4.5 for text on %s",
    (color) => {
      expect(getContrast(fixedColors.onSolid, color)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe("getContrastColor", () => {
  it("reaches a contrast of 4.5 on every stop of any brand color's gradient", () => {
    const brandColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

    fc.assert(
      fc.property(brandColors, (color) => {
        const contrasts = getBrandGradient(color).colors.map((stop) =>
          getContrast(stop, getContrastColor(color)),
        );
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
