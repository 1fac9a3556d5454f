import type { ReactElement } from "react";

import { Contact } from "@/components/settings/contact";

export default function ContactRoute(): ReactElement {
  return <Contact />;
}
