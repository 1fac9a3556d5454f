import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PunchCardDetail } from "@/components/billing/punch-card-detail";

export default function PunchCardRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PunchCardDetail key={id} punchCardId={id} />;
}
