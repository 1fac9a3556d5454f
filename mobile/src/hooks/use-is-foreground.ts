import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
