import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { showToast } from "@/components/ui/toast";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { useDraft, useOutbox } from "@/hooks/use-outbox";
import { formatCount } from "@/lib/plural";
import { countCharacters } from "@/lib/text";

import { AddPhotoButton } from "./add-photo-button";
import { DraftPhoto } from "./draft-photo";

const MAX_TEXT_LENGTH = 4000;
const COUNTER_THRESHOLD = 200;
const MIN_FULL_PLACEHOLDER_WIDTH = 360;

export function Composer({ onSend }: { onSend: () => void }): ReactElement {
  const outbox = useOutbox();
  const { text, photo } = useDraft();
  const isNarrow = useIsNarrow(MIN_FULL_PLACEHOLDER_WIDTH);
  const textLength = countCharacters(text.trim());
  const remainingLength = MAX_TEXT_LENGTH - textLength;
  const isTooLong = remainingLength < 0;

  async function sendDraft(): Promise<void> {
    outbox.enqueueDraft();
    onSend();
    if (!(await outbox.waitForWrite())) {
      showToast(
        "Couldn’t save the message on this phone. Keep the app open until it’s sent.",
        "danger",
      );
    }
  }

  return (
    <View className="gap-2 px-page pb-3 pt-1.5">
      {photo && <DraftPhoto photo={photo} onRemove={() => void outbox.setDraftPhoto(null)} />}
      {remainingLength <= COUNTER_THRESHOLD && (
        <Text variant="secondary" tone={isTooLong ? "danger" : "muted"} className="text-center">
          {isTooLong
            ? `Too long by ${formatCount(-remainingLength, "character")}`
            : `${formatCount(remainingLength, "character")} left`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <AddPhotoButton />
        <TextInput
          multiline
          label="Message"
          placeholder={isNarrow ? "Message" : "Message the ski center"}
          value={text}
          onChangeText={outbox.setDraftText}
          className="max-h-32 min-h-11 flex-1 rounded-sheet border border-border bg-card px-4 py-2.5"
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send"
          disabled={isTooLong || (textLength === 0 && !photo)}
          onPress={() => void sendDraft()}
        />
      </View>
    </View>
  );
}
