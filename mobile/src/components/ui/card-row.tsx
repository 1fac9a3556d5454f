import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme-context";

import { Divider } from "./divider";

export type RowPosition = "only" | "first" | "middle" | "last";

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return "only";
  if (index === 0) return "first";
  return index === rowCount - 1 ? "last" : "middle";
}

interface CardRowProps {
  position: RowPosition;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualized list look like `Card variant="rows"`. */
export function CardRow({ position, children }: CardRowProps): ReactElement {
  const { shadows } = useTheme();
  const isFirst = position === "first" || position === "only";
  const isLast = position === "last" || position === "only";

  return (
    <View
      className={clsx(
        "border-x border-border bg-card px-4",
        isFirst && "rounded-t-card border-t",
        // The overlap hides the seam that a rounded row offset leaves.
        isLast ? "rounded-b-card border-b" : "-mb-px pb-px",
      )}
      style={isLast ? shadows.card : undefined}
    >
      {children}
      {/* At the top, the divider would be covered by a recycled row that is drawn later. */}
      {!isLast && <Divider />}
    </View>
  );
}
