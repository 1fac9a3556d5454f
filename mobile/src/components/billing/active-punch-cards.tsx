import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import type { PunchCard } from "@/types/api";

import { ExpiryWarning } from "./expiry-warning";
import { getPunchCardLabel } from "./punch-card-labels";
import { PunchCardRow } from "./punch-card-row";
import { PunchCardSummary } from "./punch-card-summary";
import { RowSection } from "./row-section";

/** `cards` is in the server's order, which starts with the card that is charged next. */
export function ActivePunchCards({ cards }: { cards: PunchCard[] }): ReactElement {
  const [nextCard, ...laterCards] = cards.filter(({ state }) => state === "Active");
  if (!nextCard) return <NoActiveCard hasPastCards={cards.length > 0} />;
  return (
    <>
      <Pressable
        role="button"
        label={getPunchCardLabel(nextCard)}
        onPress={() => router.navigate(`/punch-card/${nextCard.id}`)}
        className="mt-3"
      >
        <PunchCardSummary card={nextCard} />
      </Pressable>
      <ExpiryWarning card={nextCard} />
      <RowSection title="More punch cards">
        {laterCards.map((card) => (
          <PunchCardRow key={card.id} card={card} />
        ))}
      </RowSection>
    </>
  );
}

function NoActiveCard({ hasPastCards }: { hasPastCards: boolean }): ReactElement {
  const contactAction = useContactCenter();
  return (
    <Card variant="rows" className="mt-3">
      <ListRow
        title={hasPastCards ? "No credits to spend" : "No punch card yet"}
        subtitle="Ask the center for a card to book lessons with credits."
        leading={<IconTile icon={Ticket} tone="primary" />}
      />
      <Button variant="plain" size="small" className="my-1" {...contactAction} />
    </Card>
  );
}
