import type { ReactElement } from "react";
import { clsx } from "clsx";
import { useWindowDimensions, View } from "react-native";

import { Button, type ButtonProps } from "./button";
import { Illustration } from "./illustration";
import type { IllustrationName } from "./illustration-subjects";
import { Text } from "./text";

const MIN_FULL_SIZE_HEIGHT = 740;

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps | null;
  secondaryAction?: ButtonProps | null;
  className?: string;
}

export function EmptyState({
  illustration = "mountains",
  title,
  message,
  action,
  secondaryAction,
  className,
}: EmptyStateProps): ReactElement {
  // On a short screen, the full size would push the action behind the tab bar.
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;

  return (
    <View
      className={clsx(
        "grow items-center justify-center px-2",
        isCompact ? "py-4" : "py-10",
        className,
      )}
    >
      <Illustration name={illustration} width={isCompact ? 140 : 200} />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 max-w-72 text-center">
        {message}
      </Text>
      {action && <Button className="mt-5 min-w-40" {...action} />}
      {secondaryAction && (
        <Button variant="plain" size="small" className="mt-2" {...secondaryAction} />
      )}
    </View>
  );
}
