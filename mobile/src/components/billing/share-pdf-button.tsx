import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useShareFile } from "@/hooks/use-share-file";
import { REQUEST_TIMEOUT_MS } from "@/services/api/send-request";
import type { Invoice } from "@/types/api";

export function SharePdfButton({ invoice }: { invoice: Invoice }): ReactElement {
  const {
    mutate: sharePdf,
    isPending,
    isError,
  } = useShareFile({
    path: invoice.pdfUrl,
    fileName: `invoice-${invoice.number}.pdf`,
    mimeType: "application/pdf",
    title: `Invoice ${invoice.number}`,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  const disabledReason = useWriteDisabledReason("share the PDF");
  return (
    <View className="gap-3">
      {isError && (
        <InlineNotice
          tone="danger"
          title="Couldn’t get the PDF"
          message="Check your signal and try again."
        />
      )}
      <Button
        icon={Share}
        label="Share PDF"
        pending={isPending}
        disabledReason={disabledReason}
        onPress={() => sharePdf()}
      />
    </View>
  );
}
