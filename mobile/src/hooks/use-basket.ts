import { useStore } from "zustand";

import type { Basket, BookingLine } from "@/services/booking/basket";

import { useMe } from "./use-me";
import { useServices } from "./use-services";

export function useBasket(): Basket {
  return useServices().booking.basket;
}

/** Omits the lines of a student whom the center has unlinked, which would fail the whole quote. */
export function useBasketLines(): BookingLine[] {
  const { students } = useMe();
  const lines = useStore(useBasket().store, (state) => state.lines);
  return lines.filter(({ studentId }) => students.some(({ id }) => id === studentId));
}
