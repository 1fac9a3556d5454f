import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";

/** Explains the card above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="secondary" tone="muted" className="mt-3 px-1">
      {children}
    </Text>
  );
}
