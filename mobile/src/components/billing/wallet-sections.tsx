import type { ReactElement } from "react";

import { RentalCardRow } from "@/components/rentals/rental-card-row";
import { hasRentalEnded } from "@/components/rentals/rental-state";
import type { WalletQueries } from "@/hooks/use-wallet-queries";

import { ActivePunchCards } from "./active-punch-cards";
import { InvoicePreview } from "./invoice-preview";
import { PunchCardRow } from "./punch-card-row";
import { RowSection } from "./row-section";
import { SectionState } from "./section-state";

export function WalletSections({ punchCards, rentalCards, invoices }: WalletQueries): ReactElement {
  return (
    <>
      <SectionState query={punchCards} subject="punch cards">
        {(cards) => <ActivePunchCards cards={cards} />}
      </SectionState>
      <SectionState query={rentalCards} subject="rental cards">
        {(cards) => (
          <RowSection title="Rental cards">
            {cards
              .filter((card) => !hasRentalEnded(card))
              .map((card) => (
                <RentalCardRow key={card.id} card={card} />
              ))}
          </RowSection>
        )}
      </SectionState>
      <SectionState query={invoices} subject="invoices">
        {(rows) => <InvoicePreview invoices={rows} />}
      </SectionState>
      <RowSection title="Past cards">
        {punchCards?.data
          ?.filter(({ state }) => state !== "Active")
          .map((card) => (
            <PunchCardRow key={card.id} card={card} />
          ))}
        {rentalCards?.data?.filter(hasRentalEnded).map((card) => (
          <RentalCardRow key={card.id} card={card} />
        ))}
      </RowSection>
    </>
  );
}
