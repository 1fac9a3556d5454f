import type { ReactElement } from "react";

import { Profile } from "@/components/settings/profile";

export default function ProfileRoute(): ReactElement {
  return <Profile />;
}
