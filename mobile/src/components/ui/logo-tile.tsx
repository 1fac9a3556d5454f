import { Image } from "expo-image";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getContrastColor } from "@/theme/brand-color";
import { gradients } from "@/theme/gradients";
import { fixedColors } from "@/theme/palette";
import { SurfaceTextColorContext } from "@/theme/text-color";

import { Gradient } from "./gradient";
import { Icon } from "./icon";

interface LogoTileProps {
  logoUrl?: string | null;
  /** Without it, the tile shows Slopeday's own mark. */
  brandColor?: string;
  size?: number;
}

/** Shows a mountain until the logo has loaded, and for a center that has none. */
export function LogoTile({ logoUrl, brandColor, size = 48 }: LogoTileProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLogoLoaded = Boolean(logoUrl) && loadedUrl === logoUrl;
  const backgroundColor = brandColor ?? fixedColors.solid;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      {!brandColor && <Gradient gradient={gradients.logo} direction="vertical" />}
      {!isLogoLoaded && (
        <SurfaceTextColorContext value={getContrastColor(backgroundColor)}>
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
