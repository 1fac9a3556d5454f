import type { ComponentProps, ReactElement } from "react";

import { DetailScreen } from "@/components/ui/detail-screen";
import { useRefresh } from "@/hooks/use-refresh";

import { ConnectionBanner } from "./connection-banner";

/** A `DetailScreen` that shows server data: it adds the offline banner and pull to refresh. */
export function DataScreen(props: ComponentProps<typeof DetailScreen>): ReactElement {
  const refresh = useRefresh();
  return <DetailScreen banner={<ConnectionBanner />} onRefresh={refresh} {...props} />;
}
