import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/theme/theme-context";

import { illustrationSubjects, type IllustrationName } from "./illustration-subjects";

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

/** Draws the subject `name` in front of a shared backdrop of sun and peaks. */
export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.6} viewBox="0 0 200 120">
        <Circle cx={148} cy={30} r={22} fill={colors.sun} />
        <Path d="m5 116 38-46 36 40 57-66 59 72Z" fill={colors.graphicSoft} />
        <G strokeLinecap="round" strokeLinejoin="round">
          {illustrationSubjects[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
