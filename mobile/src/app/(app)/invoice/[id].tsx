import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { InvoiceDetail } from "@/components/billing/invoice-detail";

export default function InvoiceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvoiceDetail key={id} invoiceId={id} />;
}
