import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { LessonDetail } from "@/components/lessons/lesson-detail";

export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A link can change `id` in place. The key keeps an open cancel sheet from changing lessons.
  return <LessonDetail key={id} bookingId={id} />;
}
