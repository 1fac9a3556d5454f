import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AccessibilityInfo, AppState, type AppStateStatus, Platform } from "react-native";

import { createEmitter } from "@/lib/emitter";

let appStateChanges = createEmitter<AppStateStatus>();

/** Resets the device state that lives in modules, outside the gateways. */
export async function resetDevice() {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  appStateChanges = createEmitter();
  AppState.currentState = "active";
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: appStateChanges.subscribe(listener) }));
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateChanges.emit(state);
}

/** Every key and value in AsyncStorage. */
export async function readStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** The latest message that the app asked the screen reader to speak. */
export function getLastAnnouncement() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);
  const { mock } =
    Platform.OS === "ios" ? announceForAccessibilityWithOptions : announceForAccessibility;
  return mock.lastCall?.[0];
}
