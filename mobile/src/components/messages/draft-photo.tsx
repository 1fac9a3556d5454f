import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { StoredPhoto } from "@/services/messaging/outbox-storage";

import { LocalPhoto } from "./local-photo";

export function DraftPhoto({
  photo,
  onRemove,
}: {
  photo: StoredPhoto;
  onRemove: () => void;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-border bg-card p-2">
      <View className="h-14 w-14 overflow-hidden rounded-tile bg-fill">
        <LocalPhoto photo={photo} />
      </View>
      <Text weight="medium" className="flex-1">
        Photo attached
      </Text>
      <IconButton icon={X} label="Remove photo" onPress={onRemove} />
    </View>
  );
}
