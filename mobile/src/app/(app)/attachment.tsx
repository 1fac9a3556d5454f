import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttachmentViewer } from "@/components/messages/viewer/attachment-viewer";

export default function AttachmentRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <AttachmentViewer fileName={name} />;
}
