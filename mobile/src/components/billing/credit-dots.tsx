import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/theme/theme-context";

const COLUMN_COUNT = 10;
const MAX_DOT_COUNT = 20;
const DOT_SIZE = 26;
const DOT_GAP = 6;

interface CreditDotsProps {
  creditsLeft: number;
  total: number;
}

/** One dot per credit, for a gradient card. A card with too many to count gets a bar. */
export function CreditDots({ creditsLeft, total }: CreditDotsProps): ReactElement {
  const { colors } = useTheme();
  if (total > MAX_DOT_COUNT) {
    return (
      <View aria-hidden className="my-1.5 h-3">
        <View className="absolute h-3 w-full rounded-full bg-black opacity-20" />
        <View
          className="h-3 min-w-3 rounded-full bg-on-solid"
          style={{ width: `${(creditsLeft / total) * 100}%` }}
        />
      </View>
    );
  }

  const width = measureDots(COLUMN_COUNT);
  const height = measureDots(Math.ceil(total / COLUMN_COUNT));
  return (
    <View aria-hidden style={{ maxWidth: width, height }}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {Array.from({ length: total }, (_, index) => (
          <Circle
            key={index}
            cx={getDotCenter(index % COLUMN_COUNT)}
            cy={getDotCenter(Math.floor(index / COLUMN_COUNT))}
            r={DOT_SIZE / 2 - 1}
            stroke={colors.onSolid}
            strokeWidth={1.25}
            strokeDasharray={index < creditsLeft ? undefined : [3, 2.8]}
            fill={index < creditsLeft ? colors.onSolid : "none"}
          />
        ))}
      </Svg>
    </View>
  );
}

function measureDots(dotCount: number): number {
  return dotCount * (DOT_SIZE + DOT_GAP) - DOT_GAP;
}

function getDotCenter(index: number): number {
  return index * (DOT_SIZE + DOT_GAP) + DOT_SIZE / 2;
}
