import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { InlineNotice } from "@/components/ui/inline-notice";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useOutbox } from "@/hooks/use-outbox";
import { useServices } from "@/hooks/use-services";
import type { PhotoSource } from "@/services/gateways/photos-gateway";
import { attachPhoto, type PhotoFailure } from "@/services/messaging/attach-photo";

const FAILURE_MESSAGES: Record<PhotoFailure, { title: string; message: string }> = {
  denied: {
    title: "Camera access is off",
    message: "You can still choose a photo from your library.",
  },
  tooLarge: { title: "Photo too large", message: "Choose a photo of 10 MB or less." },
  unreadable: { title: "Couldn’t add the photo", message: "Try again, or choose another one." },
};

export function AddPhotoButton(): ReactElement {
  const { gateways } = useServices();
  const outbox = useOutbox();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [source, setSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  function openSheet(shownFailure: PhotoFailure | null): void {
    setFailure(shownFailure);
    setSource(null);
    setIsSheetVisible(true);
  }

  function selectSource(selectedSource: PhotoSource): void {
    setSource(selectedSource);
    setIsSheetVisible(false);
  }

  async function pickPhoto(): Promise<void> {
    const result = source && (await attachPhoto(gateways.photos, outbox, source));
    if (result) {
      openSheet(result);
    }
  }

  const settingsAction = {
    label: "Open settings",
    onPress: () => void gateways.links.openSettings(),
  };

  return (
    <>
      <IconButton icon={Camera} label="Add a photo" onPress={() => openSheet(null)} />
      <Sheet
        visible={isSheetVisible}
        title="Add a photo"
        onClose={() => setIsSheetVisible(false)}
        onClosed={() => void pickPhoto()}
      >
        {failure && (
          <InlineNotice
            tone="warning"
            className="mb-3"
            {...FAILURE_MESSAGES[failure]}
            action={failure === "denied" ? settingsAction : null}
          />
        )}
        <Card variant="insetRows">
          <ListRow
            title="Take a photo"
            leading={<IconTile icon={Camera} tone="primary" />}
            onPress={() => selectSource("camera")}
          />
          <ListRow
            title="Choose from library"
            leading={<IconTile icon={Images} tone="info" />}
            onPress={() => selectSource("library")}
          />
        </Card>
      </Sheet>
    </>
  );
}
