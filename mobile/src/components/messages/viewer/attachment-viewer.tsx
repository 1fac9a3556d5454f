import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryState } from "@/components/query/query-state";
import { DetailScreen } from "@/components/ui/detail-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { openTab } from "@/components/navigation/open-tab";
import { useMessages } from "@/hooks/use-messages";
import { ThemeContext, themes } from "@/theme/theme-context";
import type { Attachment } from "@/types/api";

import { MediaSpinner } from "./media-spinner";
import { PhotoViewer } from "./photo-viewer";
import { VideoViewer } from "./video-viewer";
import { ViewerFooter } from "./viewer-footer";

/** Always dark. `fileName` is looked up in the thread, so a link cannot name any other URL. */
export function AttachmentViewer({ fileName }: { fileName: string | undefined }): ReactElement {
  const query = useMessages();
  const message = query.data?.find(
    (other) => other.attachment && other.attachment.fileName === fileName,
  );
  const attachment = message?.attachment;
  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <View className="flex-1" style={themes.dark.variables}>
        <DetailScreen
          title={attachment?.kind === "video" ? "Video" : "Photo"}
          scrollable={false}
          footer={attachment && <ViewerFooter message={message} attachment={attachment} />}
        >
          <QueryState query={query} skeleton={<MediaSpinner />}>
            {() => <ViewerContent attachment={attachment} />}
          </QueryState>
        </DetailScreen>
      </View>
    </ThemeContext>
  );
}

function ViewerContent({ attachment }: { attachment?: Attachment | null }): ReactElement {
  if (!attachment) {
    return (
      <EmptyState
        illustration="signpost"
        title="Can’t find this file"
        message="Open it from your conversation with the center."
        action={{ label: "Open Messages", onPress: () => openTab("/messages") }}
      />
    );
  }
  return attachment.kind === "video" ? (
    <VideoViewer url={attachment.url} />
  ) : (
    <PhotoViewer photo={attachment} />
  );
}
