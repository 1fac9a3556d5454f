import type { RentalCard } from "@/types/api";

export function hasRentalEnded({ state }: RentalCard): boolean {
  return state === "Expired" || state === "Returned";
}
