import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RentalCardDetail } from "@/components/rentals/rental-card-detail";

export default function RentalCardRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RentalCardDetail key={id} rentalCardId={id} />;
}
