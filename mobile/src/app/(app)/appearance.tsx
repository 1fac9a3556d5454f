import type { ReactElement } from "react";

import { Appearance } from "@/components/settings/appearance";

export default function AppearanceRoute(): ReactElement {
  return <Appearance />;
}
