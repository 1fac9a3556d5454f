import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { Palette } from "@/theme/palette";

/** The foreground of each illustration, in a 200 by 120 view box. */
export const illustrationSubjects = {
  mountains: (colors) => (
    <G>
      <Path d="M5 116 77 10l76 106Z" fill={colors.graphic} />
      <Path d="m77 10 26 38-15-8-11 13-10-12-16 7Z" fill={colors.white} />
      <Path
        d="M77 60c-20 10 14 14 6 24s-34 14-2 28"
        fill="none"
        stroke={colors.white}
        strokeWidth={2.5}
        strokeDasharray="2 6"
      />
    </G>
  ),
  calendar: (colors) => (
    <G>
      <Rect
        x={50}
        y={34}
        width={80}
        height={81}
        rx={12}
        fill={colors.card}
        stroke={colors.graphic}
        strokeWidth={2}
      />
      <Path d="M49 58V46a13 13 0 0 1 13-13h56a13 13 0 0 1 13 13v12Z" fill={colors.accent} />
      <Path d="M70 26v14m40-14v14" stroke={colors.graphic} strokeWidth={6} />
      <Path d="M66 75h6m15 0h6m15 0h6M66 96h6m15 0h6" stroke={colors.graphicSoft} strokeWidth={7} />
      <Path d="m104 96 5 5 9-11" fill="none" stroke={colors.accent} strokeWidth={4} />
    </G>
  ),
  messages: (colors) => (
    <G>
      <Path
        d="M50 24h52a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H36V38a14 14 0 0 1 14-14Z"
        fill={colors.card}
        stroke={colors.graphic}
        strokeWidth={2}
      />
      <Path d="M53 40h46M53 53h28" stroke={colors.graphicSoft} strokeWidth={6} />
      <Path
        d="M92 62h44a14 14 0 0 1 14 14v26H92a14 14 0 0 1-14-14V76a14 14 0 0 1 14-14Z"
        fill={colors.accent}
      />
      <Path d="M99 82h.1m15 0h.1m15 0h.1" stroke={colors.white} strokeWidth={8} />
    </G>
  ),
  wallet: (colors) => (
    <G transform="rotate(-7 92 74)">
      <Rect x={38} y={40} width={108} height={66} rx={12} fill={colors.accent} />
      <Path d="M54 57h42M54 68h22" stroke={colors.white} strokeWidth={5} opacity={0.75} />
      <Path d="M58 88h.1m22 0h.1" stroke={colors.white} strokeWidth={15} />
      <G fill="none" stroke={colors.white} strokeWidth={1.5} strokeDasharray="2 3.5">
        <Circle cx={102} cy={88} r={7} />
        <Circle cx={124} cy={88} r={7} />
      </G>
    </G>
  ),
  inbox: (colors) => (
    <G>
      <Circle cx={88} cy={98} r={10} fill={colors.graphic} />
      <Circle cx={88} cy={26} r={6} fill={colors.graphic} />
      <Path
        d="M88 28c17 0 28 13 28 30 0 18 5 24 10 30 3 4 1 9-4 9H54c-5 0-7-5-4-9 5-6 10-12 10-30 0-17 11-30 28-30Z"
        fill={colors.accent}
      />
      <Path
        d="M71 58c0-9 4-15 11-18"
        fill="none"
        stroke={colors.white}
        strokeWidth={4}
        opacity={0.75}
      />
    </G>
  ),
  signpost: (colors) => (
    <G>
      <Path d="M84 116V20a4 4 0 0 1 8 0v96Z" fill={colors.graphic} />
      <Path
        d="M62 30h52l12 10-12 10H62Z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Path
        d="M114 60H60L46 72l14 12h54Z"
        fill={colors.card}
        stroke={colors.graphic}
        strokeWidth={2}
      />
      <Path d="M74 40h32" stroke={colors.white} strokeWidth={5} />
      <Path d="M68 72h32" stroke={colors.graphicSoft} strokeWidth={5} />
    </G>
  ),
  offline: (colors) => (
    <G>
      <Path
        d="M58 92a21 21 0 0 1-2-42 32 32 0 0 1 62-4 23 23 0 0 1 2 46Z"
        fill={colors.card}
        stroke={colors.graphic}
        strokeWidth={2}
      />
      <Path d="M72 77v-4m11 4V66m11 11V59m11 18V51" stroke={colors.graphicSoft} strokeWidth={6} />
      <Path d="m69 48 11 11m0-11L69 59" stroke={colors.accent} strokeWidth={4} />
    </G>
  ),
  error: (colors) => (
    <G>
      <Path d="M84 80h8v36h-8Z" fill={colors.graphic} />
      <Path d="m88 22 34 58H54Z" fill={colors.accent} stroke={colors.accent} strokeWidth={12} />
      <Path d="M88 42v17m0 13v.1" stroke={colors.white} strokeWidth={7} />
    </G>
  ),
} satisfies Record<string, (colors: Palette) => ReactElement>;

export type IllustrationName = keyof typeof illustrationSubjects;
