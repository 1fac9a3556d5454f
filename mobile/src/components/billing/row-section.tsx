import { Children, type ReactElement, type ReactNode } from "react";

import type { Action } from "@/components/ui/action";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";

interface RowSectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** A labelled card of rows. Renders nothing when there are none. */
export function RowSection({ title, action, children }: RowSectionProps): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionLabel title={title} action={action} />
      <Card variant="rows">{children}</Card>
    </>
  );
}
