import type { ReactElement } from "react";
import type { LucideIcon } from "lucide-react-native";

import type { Tone } from "@/theme/tones";

import { Icon } from "./icon";
import { TintedView } from "./tinted-view";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = "neutral" }: IconTileProps): ReactElement {
  return (
    <TintedView tone={tone} className="h-10 w-10 items-center justify-center rounded-tile">
      <Icon icon={icon} tone={tone} />
    </TintedView>
  );
}
