import type { ReactElement } from "react";

import { SegmentedMeter } from "@/components/ui/segmented-meter";

import { MAX_SCORE } from "./skill-heading";

export function ScoreMeter({ name, score }: { name: string; score: number }): ReactElement {
  return (
    <SegmentedMeter label={`${name}, ${score} of ${MAX_SCORE}`} value={score} max={MAX_SCORE} />
  );
}
