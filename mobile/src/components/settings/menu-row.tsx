import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import type { Tone } from "@/theme/tones";

interface MenuRowProps extends Pick<ListRowProps, "title" | "subtitle" | "value" | "onPress"> {
  icon: LucideIcon;
  tone?: Tone;
}

export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps): ReactElement {
  return (
    <ListRow titleWeight="medium" leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
  );
}
