import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import { countCharacters } from "@/lib/text";

import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";
import { useAnnouncement } from "./use-announcement";

interface TextFieldProps extends TextInputProps {
  value: string;
  /** Shown below the input, and announced to screen readers. */
  error?: string | null;
  /** Shows a counter. Longer text is marked but not cut, so that pasted text is never lost. */
  characterLimit?: number;
}

export function TextField({
  error,
  characterLimit,
  className,
  ...props
}: TextFieldProps): ReactElement {
  useAnnouncement(error);
  const characterCount = countCharacters(props.value);
  const hasCounter = characterLimit !== undefined;
  const isTooLong = hasCounter && characterCount > characterLimit;

  return (
    <View className={clsx("gap-2", className)}>
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <TextInput
        accessibilityHint={error ?? undefined}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={clsx(
          "rounded-input border bg-card px-4 py-3",
          props.multiline ? "max-h-48 min-h-28" : "min-h-12",
          error || isTooLong
            ? "border-danger focus:border-danger"
            : "border-graphic-soft focus:border-primary",
        )}
        {...props}
      />
      {(Boolean(error) || hasCounter) && (
        <View className="flex-row gap-3">
          <Text variant="secondary" tone="danger" className="flex-1">
            {error}
          </Text>
          {hasCounter && (
            <Text
              variant="secondary"
              tone={isTooLong ? "danger" : "muted"}
              aria-label={`${characterCount} of ${characterLimit} characters`}
            >
              {characterCount} / {characterLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
