import { countDaysBetween, getToday } from "@/lib/datetime";
import type { Center, CreditTransaction, PunchCard } from "@/types/api";

import { requireRow } from "../http";
import { getLocalNow } from "../local-time";
import type { PunchCardRow } from "../state/billing";
import type { ServerState } from "../state/server-state";

const EXPIRY_WARNING_DAYS = 14;
const NO_EXPIRY_DATE = "9999-12-31";

export function getPunchCard(state: ServerState, id: string): PunchCardRow {
  return requireRow(state.billing.punchCards.find((card) => card.id === id));
}

export function addPunchCard(
  state: ServerState,
  fields: Partial<PunchCardRow> & { studentId: string },
): PunchCardRow {
  const card = {
    id: state.createId(),
    name: "10-lesson card",
    total: 10,
    used: 0,
    expiresOn: null,
    transactions: [],
    ...fields,
  };
  state.billing.punchCards.push(card);
  return card;
}

export function serializePunchCard(center: Center, row: PunchCardRow): PunchCard {
  const { id, studentId, name, total, used, expiresOn } = row;
  const daysLeft = countDaysBetween(getToday(center.utcOffsetMinutes), getExpiryDate(row));
  const creditsLeft = total - used;
  const unexpiredState = creditsLeft > 0 ? "Active" : "Empty";
  const state = daysLeft < 0 ? "Expired" : unexpiredState;
  const expiresSoon = state === "Active" && daysLeft <= EXPIRY_WARNING_DAYS;
  return { id, studentId, name, total, used, expiresOn, creditsLeft, state, expiresSoon };
}

/** Active cards in the order in which they are charged, then the others, newest first. */
export function listPunchCards(state: ServerState, center: Center, studentId: string): PunchCard[] {
  const cards = state.billing.punchCards
    .filter((row) => row.studentId === studentId)
    .map((row) => serializePunchCard(center, row));
  const activeCards = cards
    .filter((card) => card.state === "Active")
    .sort((left, right) => getExpiryDate(left).localeCompare(getExpiryDate(right)));
  return [...activeCards, ...cards.filter((card) => card.state !== "Active").reverse()];
}

/** `creditsDelta` is negative for a charge and positive for a refund. */
export function addCreditTransaction(
  state: ServerState,
  center: Center,
  punchCardId: string,
  fields: Pick<CreditTransaction, "creditsDelta" | "description">,
): void {
  const card = getPunchCard(state, punchCardId);
  card.used -= fields.creditsDelta;
  card.transactions.unshift({
    id: state.createId(),
    kind: fields.creditsDelta < 0 ? "charge" : "refund",
    createdAt: getLocalNow(center),
    ...fields,
  });
}

function getExpiryDate({ expiresOn }: Pick<PunchCard, "expiresOn">): string {
  return expiresOn ?? NO_EXPIRY_DATE;
}
