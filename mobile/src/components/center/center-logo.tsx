import type { ReactElement } from "react";

import { LogoTile } from "@/components/ui/logo-tile";
import { useServices } from "@/hooks/use-services";
import type { Center } from "@/types/api";

export function CenterLogo({ center, size }: { center: Center; size: number }): ReactElement {
  const { baseUrl } = useServices().gateways.server;
  const logoUrl = center.logoUrl && new URL(center.logoUrl, baseUrl).href;
  return <LogoTile logoUrl={logoUrl} brandColor={center.brandColor} size={size} />;
}
