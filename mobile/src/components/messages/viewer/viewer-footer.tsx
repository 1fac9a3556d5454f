import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { Text } from "@/components/ui/text";
import { useNetworkOnline } from "@/hooks/use-connection";
import { useShareFile } from "@/hooks/use-share-file";
import { formatDateTime } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Attachment, Message } from "@/types/api";

interface ViewerFooterProps {
  message: Message;
  attachment: Attachment;
}

export function ViewerFooter({ message, attachment }: ViewerFooterProps): ReactElement {
  const { url, fileName, contentType, kind } = attachment;
  const sharing = useShareFile({
    path: url,
    fileName,
    mimeType: contentType,
    title: `Share ${kind}`,
  });
  const isOnline = useNetworkOnline();
  return (
    <>
      <View className="gap-0.5">
        <Text variant="secondary" tone="muted">
          {joinDetails([
            message.fromStaff ? message.senderName : "You",
            formatDateTime(message.sentAt),
          ])}
        </Text>
        {message.text !== "" && <Text numberOfLines={2}>{message.text}</Text>}
      </View>
      {sharing.isError && (
        <InlineNotice
          tone="danger"
          title={`Couldn’t share the ${kind}`}
          message="Check your signal and try again."
        />
      )}
      <Button
        variant="outline"
        icon={Share}
        label="Share"
        pending={sharing.isPending}
        disabledReason={isOnline ? null : "You’re offline. Reconnect to share."}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}
