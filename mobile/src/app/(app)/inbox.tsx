import type { ReactElement } from "react";

import { Inbox } from "@/components/notifications/inbox";

export default function InboxRoute(): ReactElement {
  return <Inbox />;
}
