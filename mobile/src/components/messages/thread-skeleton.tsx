import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGroup } from "@/components/ui/skeleton-group";

export function ThreadSkeleton(): ReactElement {
  return (
    <View className="grow justify-end pb-4">
      <SkeletonGroup>
        <View className="gap-6">
          <Skeleton radius="card" className="h-16 w-3/4 self-end" />
          <Skeleton radius="card" className="h-40 w-3/4" />
          <Skeleton radius="card" className="h-10 w-1/2" />
          <Skeleton radius="card" className="h-10 w-2/3 self-end" />
        </View>
      </SkeletonGroup>
    </View>
  );
}
