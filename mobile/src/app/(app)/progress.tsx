import type { ReactElement } from "react";
import { View } from "react-native";

import { StudentSwitcher } from "@/components/navigation/student-switcher";
import { ProgressOverview } from "@/components/progress/progress-overview";
import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useMe } from "@/hooks/use-me";
import { useProgress } from "@/hooks/use-progress";

export default function ProgressRoute(): ReactElement {
  const student = useActiveStudent();
  const query = useProgress(student.id);
  const hasSeveralStudents = useMe().students.length > 1;

  return (
    <DataScreen title={`${student.firstName}’s progress`}>
      {hasSeveralStudents && (
        <View className="-mx-page mb-2">
          <StudentSwitcher />
        </View>
      )}
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {(progress) => <ProgressOverview progress={progress} />}
      </QueryState>
    </DataScreen>
  );
}
