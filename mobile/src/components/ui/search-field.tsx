import type { ReactElement } from "react";
import { clsx } from "clsx";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
}: SearchFieldProps): ReactElement {
  return (
    <View className={clsx("justify-center", className)}>
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 rounded-input border border-border bg-card px-12 py-2 focus:border-primary"
      />
      <Icon icon={Search} tone="muted" className="pointer-events-none absolute left-4" />
      {value !== "" && (
        <IconButton
          icon={X}
          variant="plain"
          label="Clear search"
          onPress={() => onChangeText("")}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
