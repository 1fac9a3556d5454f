import type { ReactElement } from "react";

import { MoreMenu } from "@/components/settings/more-menu";

export default function MoreRoute(): ReactElement {
  return <MoreMenu />;
}
