import type { ReactElement } from "react";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { formatDateTime } from "@/lib/format-datetime";

interface CancelDeadlineRowProps {
  deadline: string;
  isOpen: boolean;
}

export function CancelDeadlineRow({ deadline, isOpen }: CancelDeadlineRowProps): ReactElement {
  return isOpen ? (
    <ListRow
      leading={<IconTile icon={ShieldCheck} tone="success" />}
      title="Free cancellation"
      subtitle={`Until ${formatDateTime(deadline)}`}
    />
  ) : (
    <ListRow
      leading={<IconTile icon={Lock} tone="warning" />}
      title="Cancelling has closed"
      subtitle={`It closed on ${formatDateTime(deadline)}. Contact the center if you can’t make it.`}
    />
  );
}
