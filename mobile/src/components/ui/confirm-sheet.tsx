import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { InlineNotice } from "./inline-notice";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps extends Omit<SheetProps, "footer" | "dismissible"> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  pending?: boolean;
  /** Why the last attempt failed. */
  error?: { title: string; message: string } | null;
  disabledReason?: string | null;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Not now",
  destructive = false,
  pending = false,
  error,
  disabledReason,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...props}
      dismissible={!pending}
      footer={
        <>
          {error && <InlineNotice tone="danger" {...error} />}
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            pending={pending}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="outline"
            disabled={pending}
            onPress={props.onClose}
          />
        </>
      }
    >
      <View className="gap-3">
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
      </View>
    </Sheet>
  );
}
