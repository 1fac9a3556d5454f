import type { Invoice, RentalCard } from "@/types/api";

import { createTitlePdf } from "../billing/invoice-pdf";
import { serializeInvoice } from "../billing/invoices";
import { getPunchCard, listPunchCards, serializePunchCard } from "../billing/punch-cards";
import { getRentalCard, getWalletSaveUrl, serializeRentalCard } from "../billing/rental-cards";
import { getPage, HttpError, requireRow } from "../http";
import { type AccountContext, defineRoute, type Route } from "../route";
import type { PunchCardRow } from "../state/billing";

const PUNCH_CARDS = { features: ["punchcards" as const] };
const INVOICES = { features: ["invoices" as const] };
const RENTAL_CARDS = { features: ["wallet" as const] };

export const billingRoutes: Route[] = [
  defineRoute(
    "get",
    "/punchcards",
    ({ state, center, getStudent }) => listPunchCards(state, center, getStudent().id),
    PUNCH_CARDS,
  ),
  defineRoute(
    "get",
    "/punchcards/{id}",
    (context) => serializePunchCard(context.center, getOwnPunchCard(context)),
    PUNCH_CARDS,
  ),
  defineRoute(
    "get",
    "/punchcards/{id}/transactions",
    (context) => getPage(getOwnPunchCard(context).transactions, context.query),
    PUNCH_CARDS,
  ),
  defineRoute(
    "get",
    "/invoices",
    (context) => getPage(listOwnInvoices(context), context.query),
    INVOICES,
  ),
  defineRoute("get", "/invoices/{id}", getOwnInvoice, INVOICES),
  defineRoute("get", "/invoices/{id}/pdf", createPdfResponse, INVOICES),
  defineRoute("get", "/rental-cards", listRentalCards, RENTAL_CARDS),
  defineRoute("get", "/rental-cards/{id}", getOwnRentalCard, RENTAL_CARDS),
  defineRoute("post", "/rental-cards/{id}/wallet-save", createSaveLink, RENTAL_CARDS),
  defineRoute("post", "/rental-cards/{id}/wallet-check", checkWalletSaved, RENTAL_CARDS),
];

function getOwnPunchCard({ state, id, getStudent }: AccountContext): PunchCardRow {
  const card = getPunchCard(state, id);
  getStudent(card.studentId);
  return card;
}

function listOwnInvoices({ state, center, account }: AccountContext): Invoice[] {
  return state.billing.invoices
    .filter(({ accountId }) => accountId === account.id)
    .map((row) => serializeInvoice(center, row));
}

function getOwnInvoice(context: AccountContext): Invoice {
  return requireRow(listOwnInvoices(context).find(({ id }) => id === context.id));
}

function createPdfResponse(context: AccountContext): Response {
  const pdf = createTitlePdf(`Invoice ${getOwnInvoice(context).number}`);
  return new Response(pdf, { headers: { "Content-Type": "application/pdf" } });
}

function listRentalCards({ state, center, getStudent }: AccountContext): RentalCard[] {
  const student = getStudent();
  return state.billing.rentalCards
    .filter(({ studentId }) => studentId === student.id)
    .map((row) => serializeRentalCard(state, center, row));
}

function getOwnRentalCard({ state, center, id, getStudent }: AccountContext): RentalCard {
  const card = getRentalCard(state, id);
  getStudent(card.studentId);
  return serializeRentalCard(state, center, card);
}

function createSaveLink(context: AccountContext): { saveUrl: string } {
  if (!getOwnRentalCard(context).walletAvailable) {
    throw new HttpError(409, "invalid_state");
  }
  return { saveUrl: getWalletSaveUrl(context.id) };
}

function checkWalletSaved(context: AccountContext): RentalCard {
  const card = getOwnRentalCard(context);
  const walletSaved = context.state.billing.savedPassUrls.includes(getWalletSaveUrl(card.id));
  getRentalCard(context.state, card.id).walletSaved = walletSaved;
  return { ...card, walletSaved };
}
