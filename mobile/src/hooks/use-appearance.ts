import { useStore } from "zustand";

import type { ThemePreference } from "@/theme/palette";

import { useServices } from "./use-services";

export function useAppearance(): {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
} {
  const { appearance } = useServices().stores;
  return {
    preference: useStore(appearance, (state) => state.preference),
    setPreference: (preference) => appearance.setState({ preference }),
  };
}
