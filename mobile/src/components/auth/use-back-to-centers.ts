import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import { useServices } from "@/hooks/use-services";

/** Sign-in replaces the center picker in the stack, so Android's Back would close the app. */
export function useBackToCenters(enabled: boolean): void {
  const { session } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!enabled || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        void session.changeCenter();
        return true;
      });
      return () => subscription.remove();
    }, [enabled, session]),
  );
}
