import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconText } from "@/components/ui/icon-text";
import { Pressable } from "@/components/ui/pressable";
import { useMe } from "@/hooks/use-me";

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  href: Href;
}

function Shortcut({ icon, label, href }: ShortcutProps): ReactElement {
  return (
    <Pressable
      role="button"
      label={label}
      onPress={() => router.navigate(href)}
      className="min-h-12 max-w-full grow items-center justify-center rounded-input border border-border bg-card p-2"
    >
      <IconText icon={icon} weight="medium">
        {label}
      </IconText>
    </Pressable>
  );
}

export function LessonShortcuts(): ReactElement {
  const hasSeveralStudents = useMe().students.length > 1;

  return (
    <View className="flex-row flex-wrap gap-2">
      {hasSeveralStudents && (
        <Shortcut icon={CalendarDays} label="Family schedule" href="/schedule" />
      )}
      <Shortcut icon={TrendingUp} label="Progress" href="/progress" />
    </View>
  );
}
