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
          title="Call"
          subtitle={center.phone}
          leading={<IconTile icon={callAction.icon} tone="success" />}
          onPress={callAction.onPress}
        />
      )}
      <ListRow
        title="Send an e-mail"
        subtitle={center.email}
        leading={<IconTile icon={emailAction.icon} tone="info" />}
        onPress={emailAction.onPress}
      />
      {center.address !== "" && (
        <ListRow
          title="Address"
          subtitle={center.address}
          leading={<IconTile icon={MapPin} tone="primary" />}
        />
      )}
    </Card>
  );
}
