import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";

import { useTheme } from "@/theme/theme-context";
import { typeScale } from "@/theme/typography";

import { MAX_SCORE, MIN_SCORE } from "./skill-heading";

const HEIGHT = 84;
const PLOT_INSET = 7;
const AXIS_WIDTH = 14;
const MAX_MARKER_COUNT = 20;
const GRID_SCORES = [1, 3, 5];

function getScoreY(score: number): number {
  const fraction = (MAX_SCORE - score) / (MAX_SCORE - MIN_SCORE);
  return PLOT_INSET + fraction * (HEIGHT - 2 * PLOT_INSET);
}

/** Spaces two or more `scores` evenly, since a time axis would give most of its width to summers. */
export function ScoreChart({ scores }: { scores: number[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const left = AXIS_WIDTH + PLOT_INSET;
  const step = (width - left - PLOT_INSET) / (scores.length - 1);
  const points = scores.map((score, index) => ({ x: left + index * step, y: getScoreY(score) }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const right = left + (scores.length - 1) * step;
  const area = `${left},${getScoreY(MIN_SCORE)} ${line} ${right},${getScoreY(MIN_SCORE)}`;
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
  const { fontFamily, fontSize } = typeScale.tab;

  return (
    <View style={{ height: HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {GRID_SCORES.map((score) => (
            <G key={score} transform={`translate(0 ${getScoreY(score)})`}>
              <SvgText y={4} fill={colors.muted} fontFamily={fontFamily} fontSize={fontSize}>
                {score}
              </SvgText>
              <Line x1={AXIS_WIDTH} x2={width} stroke={colors.border} strokeDasharray="3 4" />
            </G>
          ))}
          <Polygon points={area} fill={colors.accent} opacity={0.12} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {markers.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={3}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
