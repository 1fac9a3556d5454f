import type { ReactElement } from "react";

import { SignInRedirect } from "@/components/auth/auth-redirects";
import { SignedInStack } from "@/components/navigation/signed-in-stack";
import { useSessionStatus } from "@/hooks/use-session";

// Puts Home beneath a deep-linked screen, so that Back has a target.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactElement {
  return useSessionStatus() === "signedIn" ? <SignedInStack /> : <SignInRedirect />;
}
