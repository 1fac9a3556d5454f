import type { ReactElement } from "react";
import { clsx } from "clsx";

import type { Tone } from "@/theme/tones";

import { Text } from "./text";
import { TintedView } from "./tinted-view";

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  className?: string;
}

export function StatusBadge({ label, tone, className }: StatusBadgeProps): ReactElement {
  return (
    <TintedView tone={tone} className={clsx("max-w-full rounded-full px-2.5 py-[3px]", className)}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </TintedView>
  );
}
