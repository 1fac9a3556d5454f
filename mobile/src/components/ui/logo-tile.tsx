import { Image } from "expo-image";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getContrastColor } from "@/theme/brand-color";
import { SurfaceTextColorContext } from "@/theme/text-color";

import { Icon } from "./icon";

const appIcon = require("../../../assets/icon.png") as number;

interface LogoTileProps {
  logoUrl?: string | null;
  /** Without it, the tile shows the app icon. */
  brandColor?: string;
  size?: number;
}

/** Shows a mountain until the logo has loaded, and for a center that has none. */
export function LogoTile({ logoUrl, brandColor, size = 48 }: LogoTileProps): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLogoLoaded = Boolean(logoUrl) && loadedUrl === logoUrl;
  const frame = { width: size, height: size, borderRadius: size * 0.28 };

  if (!brandColor) return <Image aria-hidden source={appIcon} style={frame} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ ...frame, backgroundColor: brandColor }}
    >
      {!isLogoLoaded && (
        <SurfaceTextColorContext value={getContrastColor(brandColor)}>
          <Icon icon={MountainSnow} size={size * 0.56} />
        </SurfaceTextColorContext>
      )}
      {logoUrl ? (
        <Image
          source={{ uri: logoUrl }}
          recyclingKey={logoUrl}
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
