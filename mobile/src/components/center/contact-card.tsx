import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import type { Center } from "@/types/api";

import { useCenterLinks } from "./use-center-links";

export function ContactCard({ center }: { center: Center }): ReactElement {
  const { callAction, emailAction } = useCenterLinks(center);
  return (
    <Card variant="rows">
      {callAction && (
        <ListRow
          title={center.phone}
          subtitle="Call"
          leading={<IconTile icon={callAction.icon} tone="success" />}
          onPress={callAction.onPress}
        />
      )}
      <ListRow
        title={center.email}
        subtitle="Send an e-mail"
        leading={<IconTile icon={emailAction.icon} tone="info" />}
        onPress={emailAction.onPress}
      />
      {center.address !== "" && (
        <ListRow
          title={center.address}
          subtitle="Address"
          leading={<IconTile icon={MapPin} tone="primary" />}
        />
      )}
    </Card>
  );
}
