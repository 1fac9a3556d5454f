import type { ReactElement } from "react";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { IconText } from "./icon-text";
import { useAnnouncement } from "./use-announcement";

interface OfflineBannerProps {
  /** The formatted time at which the data on screen was fetched. */
  updatedAt?: string | null;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement {
  const message = updatedAt ? `Offline, updated ${updatedAt}` : "Offline";
  useAnnouncement(message);

  return (
    <IconText
      icon={CloudOff}
      variant="secondary"
      weight="medium"
      tone="warning"
      className="justify-center bg-warning-tint px-page py-2"
    >
      {message}
    </IconText>
  );
}
