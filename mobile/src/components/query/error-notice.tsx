import type { ReactElement } from "react";

import { InlineNotice } from "@/components/ui/inline-notice";
import { getErrorMessage } from "@/services/api/error-message";

/** Explains a failed action. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <InlineNotice tone="danger" {...getErrorMessage(error)} />;
}
