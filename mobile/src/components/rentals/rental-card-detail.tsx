import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGroup } from "@/components/ui/skeleton-group";
import { useRentalCard } from "@/hooks/use-rental-cards";

import { GoogleWalletButton } from "./google-wallet-button";
import { RentalTicket } from "./rental-ticket";

export function RentalCardDetail({ rentalCardId }: { rentalCardId: string }): ReactElement {
  const query = useRentalCard(rentalCardId);
  const hasGoogleWallet = Platform.OS !== "ios";
  return (
    <DataScreen
      title="Rental card"
      footer={
        hasGoogleWallet && query.data?.walletAvailable && <GoogleWalletButton card={query.data} />
      }
    >
      <QueryState query={query} skeleton={<TicketSkeleton />}>
        {(card) => <RentalTicket card={card} />}
      </QueryState>
    </DataScreen>
  );
}

function TicketSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card className="items-center gap-6">
        <Skeleton className="h-28 w-full" />
        <Skeleton className="h-8 w-full" />
        <Skeleton className="h-48 w-48" />
        <Skeleton className="mb-6 h-6 w-40" />
      </Card>
    </SkeletonGroup>
  );
}
