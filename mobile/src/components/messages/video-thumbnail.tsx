import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Mountains } from "@/components/ui/mountains";
import { Text } from "@/components/ui/text";

/** Drawn, not taken from the video, so that the thread downloads none of it on mobile data. */
export function VideoThumbnail(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-charcoal">
      <Mountains width={190} />
      <View className="h-14 w-14 items-center justify-center rounded-full bg-solid">
        <Icon icon={Play} size={24} tone="onSolid" />
      </View>
      <Text variant="label" tone="onSolid" className="absolute left-3.5 top-3">
        Video
      </Text>
    </View>
  );
}
