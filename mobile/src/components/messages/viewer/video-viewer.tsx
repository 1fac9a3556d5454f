import { useMutation } from "@tanstack/react-query";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { useServices } from "@/hooks/use-services";

import { MediaError } from "./media-error";
import { MediaSpinner } from "./media-spinner";

const VIDEO_STYLE = { width: "100%", height: "100%" } as const;

export function VideoViewer({ url }: { url: string }): ReactElement {
  const { credentials } = useServices();
  // A source passed to the hook would restart playback each time the token in its headers changes.
  const player = useVideoPlayer(null);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const {
    mutate: loadVideo,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async (path: string) => {
      await player.replaceAsync(await credentials.getFileSource(path));
      player.play();
    },
  });
  useEffect(() => loadVideo(url), [loadVideo, url]);

  return (
    <View className="flex-1">
      <VideoView testID="video" player={player} nativeControls style={VIDEO_STYLE} />
      {isPending && <MediaSpinner />}
      {!isPending && (isError || status === "error") && (
        <View className="absolute inset-0 bg-background">
          <MediaError kind="video" onRetry={() => loadVideo(url)} />
        </View>
      )}
    </View>
  );
}
