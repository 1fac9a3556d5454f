import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LogoTile } from "@/components/ui/logo-tile";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";

import { CenterList } from "./center-list";

export function CenterPicker(): ReactElement {
  const { stores } = useServices();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      <CenterList
        searchText={searchText}
        onClearSearch={() => setSearchText("")}
        onSelect={(center) => stores.center.setState({ center })}
        header={
          <View className="pt-3">
            <View className="flex-row items-center gap-3">
              <LogoTile size={36} />
              <Text variant="heading">Slopeday</Text>
            </View>
            <Text variant="title" role="heading" className="mt-8">
              Find your ski center
            </Text>
            <Text tone="muted" className="mb-5 mt-2">
              Choose where you have an account.
            </Text>
            <SearchField
              label="Search by name or town"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        }
      />
    </KeyboardAvoidingView>
  );
}
