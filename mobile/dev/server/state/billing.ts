import type { CreditTransaction, Invoice, PunchCard, RentalCard } from "@/types/api";

import { createSampleInvoices, LAST_SAMPLE_INVOICE_NUMBER } from "../billing/sample-invoices";
import { createSamplePunchCards } from "../billing/sample-punch-cards";
import { createSampleRentalCards } from "../billing/sample-rental-cards";

export interface PunchCardRow extends Omit<PunchCard, "creditsLeft" | "expiresSoon" | "state"> {
  /** Newest first. */
  transactions: CreditTransaction[];
}

export type InvoiceRow = Pick<
  Invoice,
  "id" | "accountId" | "number" | "issuedOn" | "lines" | "creditNotes" | "payments"
>;

export type RentalCardRow = Omit<RentalCard, "state" | "walletAvailable" | "walletSaved"> & {
  walletSaved: boolean;
};

export interface BillingState {
  punchCards: PunchCardRow[];
  /** Newest first. */
  invoices: InvoiceRow[];
  lastInvoiceNumber: number;
  rentalCards: RentalCardRow[];
  isWalletConfigured: boolean;
  /** Google's side: the save links on which the user has pressed Save. */
  savedPassUrls: string[];
}

export function createBillingState(): BillingState {
  return {
    punchCards: createSamplePunchCards(),
    invoices: createSampleInvoices(),
    lastInvoiceNumber: LAST_SAMPLE_INVOICE_NUMBER,
    rentalCards: createSampleRentalCards(),
    isWalletConfigured: true,
    savedPassUrls: [],
  };
}
