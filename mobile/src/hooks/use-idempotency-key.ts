import { useState } from "react";

import { createIdempotentSender, type IdempotentSender } from "@/services/api/idempotent-sender";

/** The sender remembers its keys for as long as the calling component is mounted. */
export function useIdempotencyKey(): IdempotentSender {
  return useState(createIdempotentSender)[0];
}
