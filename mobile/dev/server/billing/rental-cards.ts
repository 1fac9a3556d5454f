import { getToday } from "@/lib/datetime";
import type { Center, RentalCard, RentalCardState } from "@/types/api";

import { requireRow } from "../http";
import type { RentalCardRow } from "../state/billing";
import type { ServerState } from "../state/server-state";

export function getRentalCard(state: ServerState, id: string): RentalCardRow {
  return requireRow(state.billing.rentalCards.find((card) => card.id === id));
}

export function getWalletSaveUrl(rentalCardId: string): string {
  return `https://wallet.slopeday.invalid/save/${rentalCardId}`;
}

export function serializeRentalCard(
  { billing }: ServerState,
  center: Center,
  row: RentalCardRow,
): RentalCard {
  const state = getRentalState(row, getToday(center.utcOffsetMinutes));
  const isUsable = state === "Upcoming" || state === "Active";
  return { ...row, state, walletAvailable: billing.isWalletConfigured && isUsable };
}

function getRentalState(row: RentalCardRow, today: string): RentalCardState {
  if (row.returnedOn) {
    return "Returned";
  }
  if (today > row.validTo) {
    return "Expired";
  }
  return today < row.validFrom ? "Upcoming" : "Active";
}
