import type { ReactElement } from "react";
import { getInitial } from "@/lib/text";
import { gradients } from "@/theme/gradients";
import type { Tone } from "@/theme/tones";

import { Gradient } from "./gradient";
import { Text } from "./text";
import { TintedView } from "./tinted-view";

const AVATAR_TONES: readonly Tone[] = ["info", "warning", "success", "danger", "primary"];
const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  name: string;
  /** The person's index in their list, so that neighbors differ in color. */
  colorIndex?: number;
  selected?: boolean;
  size?: number;
}

export function Avatar({
  name,
  colorIndex = 0,
  selected = false,
  size = 34,
}: AvatarProps): ReactElement {
  const tone = AVATAR_TONES[colorIndex % AVATAR_TONES.length] ?? "neutral";

  return (
    <TintedView
      aria-hidden
      tone={selected ? "primary" : tone}
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      {selected && <Gradient gradient={gradients.button} />}
      <Text
        weight="bold"
        tone={selected ? "onSolid" : tone}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * INITIAL_SIZE_RATIO), lineHeight: undefined }}
      >
        {getInitial(name)}
      </Text>
    </TintedView>
  );
}
