import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { useMe } from "@/hooks/use-me";

export function LessonShortcuts() {
  const hasSeveralStudents = useMe().students.length > 1;

  return (
    <View className="flex-row flex-wrap gap-2">
      {hasSeveralStudents && (
        <Chip
          icon={CalendarDays}
          label="Family schedule"
          className="grow justify-center"
          onPress={() => router.navigate("/schedule")}
        />
      )}
      <Chip
        icon={TrendingUp}
        label="Progress"
        className="grow justify-center"
        onPress={() => router.navigate("/progress")}
      />
    </View>
  );
}
