import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Invoice, PunchCard, RentalCard, Student } from "@/types/api";

import { createInvoicesQueryOptions } from "./use-invoices";
import { useFeature } from "./use-me";
import { createPunchCardsQueryOptions } from "./use-punch-cards";
import { createRentalCardsQueryOptions } from "./use-rental-cards";
import { useServices } from "./use-services";

/** A query is null when its feature is off, or when it needs a student and there is none. */
export interface WalletQueries {
  punchCards: UseQueryResult<PunchCard[]> | null;
  rentalCards: UseQueryResult<RentalCard[]> | null;
  invoices: UseInfiniteQueryResult<Invoice[]> | null;
}

export function useWalletQueries(student: Student | undefined): WalletQueries {
  const services = useServices();
  const studentId = student?.id ?? "";
  const hasPunchCards = useFeature("punchcards") && student !== undefined;
  const hasRentalCards = useFeature("wallet") && student !== undefined;
  const hasInvoices = useFeature("invoices");

  const punchCards = useQuery({
    ...createPunchCardsQueryOptions(services, studentId),
    enabled: hasPunchCards,
  });
  const rentalCards = useQuery({
    ...createRentalCardsQueryOptions(services, studentId),
    enabled: hasRentalCards,
  });
  const invoices = useInfiniteQuery({
    ...createInvoicesQueryOptions(services),
    enabled: hasInvoices,
  });
  return {
    punchCards: hasPunchCards ? punchCards : null,
    rentalCards: hasRentalCards ? rentalCards : null,
    invoices: hasInvoices ? invoices : null,
  };
}
