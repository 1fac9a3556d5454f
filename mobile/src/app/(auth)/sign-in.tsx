import type { ReactElement } from "react";

import { SignIn } from "@/components/auth/sign-in";
import { useSelectedCenter } from "@/hooks/use-centers";

export default function SignInRoute(): ReactElement | null {
  const center = useSelectedCenter();
  return center && <SignIn center={center} />;
}
