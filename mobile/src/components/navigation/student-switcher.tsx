import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { useOptionalActiveStudent, useSelectStudent } from "@/hooks/use-active-student";
import { useMe } from "@/hooks/use-me";

export function StudentSwitcher(): ReactElement | null {
  const { students } = useMe();
  const activeStudent = useOptionalActiveStudent();
  const selectStudent = useSelectStudent();
  if (!activeStudent) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Student"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-page pb-1"
    >
      {students.map((student, index) => {
        const isSelected = student.id === activeStudent.id;
        return (
          <Chip
            key={student.id}
            role="radio"
            label={student.firstName}
            caption={student.levelName}
            selected={isSelected}
            leading={<Avatar name={student.firstName} colorIndex={index} selected={isSelected} />}
            onPress={() => selectStudent(student.id)}
          />
        );
      })}
    </ScrollView>
  );
}
