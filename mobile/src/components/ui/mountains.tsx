import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { fixedColors } from "@/theme/palette";

const VIEW_BOX = { width: 480, height: 222 };

interface MountainsProps {
  width: number;
  /** Defaults to the drawing's aspect ratio. A greater value crops the left side. */
  height?: number;
}

/** Translucent peaks in the bottom right corner of a colored parent. */
export function Mountains({ width, height }: MountainsProps): ReactElement {
  const fullHeight = (width * VIEW_BOX.height) / VIEW_BOX.width;

  return (
    <View aria-hidden className="pointer-events-none absolute bottom-0 right-0">
      <Svg
        width={width}
        height={Math.max(height ?? 0, fullHeight)}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="xMaxYMax slice"
        fill={fixedColors.white}
      >
        <Path d="M0 222 160 82l55 46L326 0l154 154v68Z" opacity={0.17} />
        <Path d="m160 222 132-102 51 38 72-68 65 56v76Z" opacity={0.17} />
        <Path d="m326 0 47 47-28-9-17 22-18-20-26 8Z" opacity={0.75} />
      </Svg>
    </View>
  );
}
