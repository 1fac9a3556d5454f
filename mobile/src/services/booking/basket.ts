import { createStore, type StoreApi } from "zustand";

import type { Slot } from "@/types/api";

export const MAX_BASKET_SIZE = 40;

/** One student in one slot. Quote lines, bookings and waitlist entries also have this shape. */
export interface BookingLine {
  studentId: string;
  slot: Slot;
}

export interface Basket {
  /** Sorted by start, so that credits pay for the earliest lessons. */
  store: StoreApi<{ lines: BookingLine[] }>;
  /** Returns false, and adds nothing, when the basket already has `MAX_BASKET_SIZE` lines. */
  addLine(line: BookingLine): boolean;
  removeLines(lines: BookingLine[]): void;
  clearLines(): void;
}

export function findLine<Line extends BookingLine>(
  lines: Line[],
  { studentId, slot }: BookingLine,
): Line | undefined {
  return lines.find((line) => line.studentId === studentId && line.slot.id === slot.id);
}

export function createBasket(): Basket {
  const store: Basket["store"] = createStore(() => ({ lines: [] as BookingLine[] }));
  const listOtherLines = (excludedLines: BookingLine[]) =>
    store.getState().lines.filter((line) => !findLine(excludedLines, line));

  return {
    store,
    addLine(line) {
      const lines = [...listOtherLines([line]), line];
      if (lines.length > MAX_BASKET_SIZE) return false;
      lines.sort((first, second) => Date.parse(first.slot.start) - Date.parse(second.slot.start));
      store.setState({ lines });
      return true;
    },
    removeLines: (lines) => store.setState({ lines: listOtherLines(lines) }),
    clearLines: () => store.setState({ lines: [] }),
  };
}
