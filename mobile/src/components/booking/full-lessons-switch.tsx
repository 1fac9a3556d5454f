import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { SwitchRow } from "@/components/ui/switch-row";

interface FullLessonsSwitchProps {
  value: boolean;
  onChange: (includeFull: boolean) => void;
}

export function FullLessonsSwitch(props: FullLessonsSwitchProps): ReactElement {
  return (
    <SwitchRow
      leading={<IconTile icon={Hourglass} tone="info" />}
      title="Show full lessons"
      subtitle="To join a waitlist"
      {...props}
    />
  );
}
