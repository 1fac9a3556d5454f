import { type ReactElement, useEffect, useRef } from "react";
import { type LayoutRectangle, ScrollView, useWindowDimensions } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { useOptionalActiveStudent, useSelectStudent } from "@/hooks/use-active-student";
import { useMe } from "@/hooks/use-me";

export function StudentSwitcher(): ReactElement | null {
  const { students } = useMe();
  const activeStudentId = useOptionalActiveStudent()?.id;
  const selectStudent = useSelectStudent();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<string, LayoutRectangle>());

  // Centers the selected chip, which a notification can select while it is out of view.
  useEffect(() => {
    const layout = activeStudentId && chipLayouts.current.get(activeStudentId);
    if (layout) {
      scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - (width - layout.width) / 2) });
    }
  }, [activeStudentId, width]);

  if (students.length === 0) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Student"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-page pb-1"
    >
      {students.map((student, index) => {
        const isSelected = student.id === activeStudentId;
        return (
          <Chip
            key={student.id}
            role="radio"
            label={student.firstName}
            caption={student.levelName}
            selected={isSelected}
            leading={<Avatar name={student.firstName} colorIndex={index} selected={isSelected} />}
            onLayout={({ nativeEvent }) => chipLayouts.current.set(student.id, nativeEvent.layout)}
            onPress={() => selectStudent(student.id)}
          />
        );
      })}
    </ScrollView>
  );
}
