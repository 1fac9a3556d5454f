import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "@/components/ui/icon-button";
import type { Attachment } from "@/types/api";

import { RemotePhoto } from "../remote-photo";
import { usePhotoLoad } from "../use-photo-load";
import { MediaError } from "./media-error";
import { MediaSpinner } from "./media-spinner";
import { useZoom } from "./use-zoom";

export function PhotoViewer({ photo }: { photo: Attachment }): ReactElement {
  const { url, width, height } = photo;
  const [status, setStatus] = usePhotoLoad();
  const zoom = useZoom(width && height ? width / height : 1);
  if (status === "failed") {
    return <MediaError kind="photo" onRetry={() => setStatus("loading")} />;
  }
  return (
    <View className="flex-1 overflow-hidden" onLayout={zoom.handleLayout}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label="Photo"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={zoom.style}>
            <RemotePhoto url={url} contentFit="contain" onSettled={setStatus} />
          </Animated.View>
        </View>
      </GestureDetector>
      {status === "loading" ? (
        <MediaSpinner />
      ) : (
        <IconButton
          icon={zoom.isZoomed ? ZoomOut : ZoomIn}
          label={zoom.isZoomed ? "Zoom out" : "Zoom in"}
          onPress={zoom.toggleZoom}
          className="absolute bottom-2 right-page"
        />
      )}
    </View>
  );
}
