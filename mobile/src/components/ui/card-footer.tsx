import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "./action";
import { Button } from "./button";
import { Text } from "./text";

interface CardFooterProps {
  action: Action | null;
  /** Disables `action`, and is shown below the row. */
  disabledReason?: string;
  children: ReactNode;
}

/** A card's last row: a status at the left and one action at the right. */
export function CardFooter({ action, disabledReason, children }: CardFooterProps): ReactElement {
  return (
    <>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between">
        {children}
        {action && (
          <Button
            variant="plain"
            size="small"
            disabled={Boolean(disabledReason)}
            className="-mr-4"
            {...action}
          />
        )}
      </View>
      {action && disabledReason ? (
        <Text variant="secondary" tone="muted" className="-mt-1 pb-3.5">
          {disabledReason}
        </Text>
      ) : null}
    </>
  );
}
