import { useEffect } from "react";

import { useMe } from "@/hooks/use-me";
import { useMessages } from "@/hooks/use-messages";
import { useServices } from "@/hooks/use-services";

/** Mounted while an account is signed in. */
export function MessagingEffects(): null {
  const { messaging } = useServices();
  const accountId = useMe().account.id;
  // Keeps the thread current in the cache, so that its tab opens at once and with no signal.
  useMessages();
  useEffect(() => messaging.startMessaging(accountId), [messaging, accountId]);
  return null;
}
