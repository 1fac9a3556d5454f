import type { ReactElement } from "react";

import { DeleteData } from "@/components/settings/delete-data";

export default function DeleteDataRoute(): ReactElement {
  return <DeleteData />;
}
