import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useSheet } from "@/components/ui/use-sheet";

/** While `enabled`, asks before the Back button, the swipe or Android's Back leaves the form. */
export function DiscardGuard({ enabled }: { enabled: boolean }): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(enabled, ({ data }) => {
    setBlockedAction(data.action);
    sheet.openSheet();
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Discard this request?"
      message="What you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => sheet.closeSheet(() => blockedAction && navigation.dispatch(blockedAction))}
    />
  );
}
