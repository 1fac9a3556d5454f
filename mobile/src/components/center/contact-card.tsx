import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import type { Center } from "@/types/api";

import { useCenterLinks } from "./use-contact-center";

export function ContactCard({ center }: { center: Center }): ReactElement {
  const { callCenter, emailCenter } = useCenterLinks(center);
  return (
    <Card variant="rows">
      <ListRow
        title={center.phone}
        subtitle="Call"
        leading={<IconTile icon={Phone} tone="success" />}
        onPress={callCenter}
      />
      <ListRow
        title={center.email}
        subtitle="Send an e-mail"
        leading={<IconTile icon={Mail} tone="info" />}
        onPress={emailCenter}
      />
      <ListRow
        title={center.address}
        subtitle="Address"
        leading={<IconTile icon={MapPin} tone="primary" />}
      />
    </Card>
  );
}
