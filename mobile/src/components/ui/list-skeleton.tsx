import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Skeleton } from "./skeleton";
import { SkeletonGroup } from "./skeleton-group";

interface ListSkeletonProps {
  rowCount?: number;
  /** Adds a block in the place of the screen's gradient card. */
  hasHero?: boolean;
}

export function ListSkeleton({ rowCount = 4, hasHero = false }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHero && <Skeleton radius="card" className="h-40" />}
      <Skeleton className="mb-4 mt-5 h-3 w-28" />
      <Card variant="rows">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-4">
            <Skeleton radius="input" className="h-12 w-12" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/4" />
              <Skeleton className="h-3 w-1/2" />
            </View>
            <Skeleton className="h-5 w-14" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
