import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";

export function InboxBell(): ReactElement {
  return <IconButton icon={Bell} label="Notifications" onPress={() => undefined} />;
}
