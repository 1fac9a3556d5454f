import type { ReactElement } from "react";

import { useCenterLinks } from "@/components/center/use-center-links";
import { ErrorNotice } from "@/components/query/error-notice";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useSessionStatus } from "@/hooks/use-session";
import { INACTIVE_ACCOUNT } from "@/services/api/error-message";
import type { Center } from "@/types/api";

interface SignInNoticeProps {
  center: Center;
  error: Error | null;
}

/** Explains a failed sign-in, or else why the last session ended. */
export function SignInNotice({ center, error }: SignInNoticeProps): ReactElement | null {
  const status = useSessionStatus();
  const { callAction, emailAction } = useCenterLinks(center);
  if (error) {
    return <ErrorNotice error={error} />;
  }
  if (status === "inactive") {
    return <InlineNotice tone="danger" {...INACTIVE_ACCOUNT} action={callAction ?? emailAction} />;
  }
  if (status === "expired") {
    return (
      <InlineNotice
        tone="info"
        title="Please sign in again"
        message="Your sign-in has expired. You’ll carry on where you left off."
      />
    );
  }
  return null;
}
